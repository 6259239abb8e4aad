import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ErrorBanner, Field, SelectableCard, Stack, Text } from '@/components';
import { spacing } from '@/theme';

const OTHER_REASON = 'Something else';
const MAX_REASON_LENGTH = 500;

export type TypedReasonProps = { typedReason: string; onTypeReason: (text: string) => void };

type ReasonFormProps = TypedReasonProps & {
  reasons: readonly string[];
  submitLabel: string;
  submission: { mutate: (reason: string) => void; isPending: boolean; error: unknown };
  onCancel: () => void;
};

/** One tap for the usual reasons, and a field for any other. */
export function ReasonForm({ reasons, submitLabel, submission, typedReason, onTypeReason, onCancel }: ReasonFormProps) {
  const [selectedReason, setSelectedReason] = useState(typedReason ? OTHER_REASON : '');
  const reason = selectedReason === OTHER_REASON ? typedReason.trim() : selectedReason;

  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label="Reason">
        {[...reasons, OTHER_REASON].map((option) => (
          <SelectableCard
            key={option}
            isCompact
            isSelected={option === selectedReason}
            onPress={() => setSelectedReason(option)}
            style={styles.option}
          >
            <Text variant="bodyStrong">{option}</Text>
          </SelectableCard>
        ))}
      </Stack>
      {selectedReason === OTHER_REASON && (
        <Field
          label="What happened?"
          value={typedReason}
          onChangeText={onTypeReason}
          maxLength={MAX_REASON_LENGTH}
          multiline
          autoFocus
        />
      )}
      <ErrorBanner error={submission.error} onRetry={reason ? () => submission.mutate(reason) : undefined} />
      <Stack gap="sm">
        <Button
          label={submitLabel}
          variant="danger"
          disabled={!reason}
          isLoading={submission.isPending}
          onPress={() => submission.mutate(reason)}
        />
        <Button label="Keep this haul" variant="outline" onPress={onCancel} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ option: { alignItems: 'flex-start', paddingHorizontal: spacing.lg } });
