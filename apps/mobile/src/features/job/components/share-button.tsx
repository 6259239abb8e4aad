import { createTrackingLink, getTrackingLinkOptions, revokeTrackingLinkMutation } from '@longbed/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { IconButton, showActionSheet, showErrorToast, showToast, type SheetAction } from '@/components';
import { useDevice } from '@/device';

/** Shares the job's read-only tracking link, and revokes it once it exists. */
export function ShareButton({ jobId }: { jobId: string }) {
  const { launcher } = useDevice();
  const queryClient = useQueryClient();
  const path = { job_id: jobId };
  const linkOptions = getTrackingLinkOptions({ path });
  const isShared = Boolean(useQuery(linkOptions).data?.url);

  const shareLink = useMutation({
    async mutationFn() {
      const { data: link } = await createTrackingLink({ path });
      queryClient.setQueryData(linkOptions.queryKey, link);
      await launcher.share(`Follow my Longbed delivery: ${link.url}`);
    },
  });
  const revokeLink = useMutation({
    ...revokeTrackingLinkMutation(),
    onSuccess() {
      queryClient.setQueryData(linkOptions.queryKey, { url: null });
      showToast('Sharing stopped. The link no longer works.');
    },
    onError: showErrorToast,
  });

  function offerActions() {
    const shareAction: SheetAction = {
      label: isShared ? 'Share link again' : 'Share link',
      icon: 'share-outline',
      presentsSystemScreen: true,
      onPress: () => shareLink.mutateAsync().catch(showErrorToast),
    };
    const revokeAction: SheetAction = {
      label: 'Stop sharing',
      description: 'The link stops working for everyone.',
      icon: 'eye-off-outline',
      isDestructive: true,
      onPress: () => revokeLink.mutate({ path }),
    };
    void showActionSheet({
      title: 'Share live tracking',
      message:
        'Send it to the seller or whoever is waiting. It shows the truck, the ETA and your driver’s first name, until the haul ends.',
      actions: isShared ? [shareAction, revokeAction] : [shareAction],
    });
  }

  return (
    <IconButton
      icon="share-outline"
      label="Share tracking"
      color={isShared ? 'accentText' : 'text'}
      onPress={offerActions}
    />
  );
}
