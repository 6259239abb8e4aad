import { Icon, Row, Stack, Text } from '@/components';

export function PrivacyNote({ subject }: { subject: 'card' | 'account' }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="lock-closed-outline" size={16} color="textSecondary" />
      <Stack isFlexible>
        <Text variant="caption" color="textSecondary">
          Your {subject} number goes straight to our payment provider. Longbed sees only its last four digits.
        </Text>
      </Stack>
    </Row>
  );
}
