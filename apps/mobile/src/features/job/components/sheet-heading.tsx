import { Stack, Text, useAnnouncement } from '@/components';

export function SheetHeading({ title, subtitle }: { title: string; subtitle: string }) {
  useAnnouncement(title);

  return (
    <Stack>
      <Text variant="title" role="heading" aria-live="polite">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </Stack>
  );
}
