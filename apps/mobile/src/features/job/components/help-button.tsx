import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components';

export function HelpButton({ jobId, variant }: { jobId: string; variant: 'floating' | 'filled' }) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="help-circle-outline"
      label="Get help"
      variant={variant}
      onPress={() => navigation.navigate('NewSupportThread', { jobId })}
    />
  );
}
