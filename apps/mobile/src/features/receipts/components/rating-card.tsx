import type { RatingResponse } from '@longbed/api-client';
import { useController, type Control } from 'react-hook-form';

import { Card, FieldMessage, FormField, Row, Stack, Text } from '@/components';

import { MAX_COMMENT_LENGTH, type Feedback } from '../feedback-schema';
import { StarInput, Stars } from './stars';

type RatingFormProps = { control: Control<Feedback>; driverName: string; isRefused: boolean };

export function RatingForm({ control, driverName, isRefused }: RatingFormProps) {
  const { field } = useController({ control, name: 'stars', rules: { deps: ['comment'] } });
  const refusal = isRefused ? 'We couldn’t save your rating. Please send it again.' : undefined;

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" role="heading" align="center">
          How did {driverName} do?
        </Text>
        <StarInput value={field.value} onChange={field.onChange} />
        <FieldMessage error={refusal} />
        <FormField
          control={control}
          name="comment"
          label="Comment"
          isLabelHidden
          placeholder="Comment (optional)"
          maxLength={MAX_COMMENT_LENGTH}
          returnKeyType="done"
        />
      </Stack>
    </Card>
  );
}

export function SavedRating({ rating, driverName }: { rating: RatingResponse; driverName: string }) {
  return (
    <Card>
      <Stack gap="xs">
        <Row gap="md">
          <Stack isFlexible>
            <Text variant="bodyStrong">You rated {driverName}</Text>
          </Stack>
          <Stars value={rating.stars} />
        </Row>
        {Boolean(rating.comment) && (
          <Text variant="caption" color="textSecondary">
            {rating.comment}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
