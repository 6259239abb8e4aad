import { listServiceAreasOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';

import { FieldMessage, Icon, QueryState, Row, Section, SelectableCard, Stack, Text } from '@/components';

import type { ApplicationValues } from '../application-schema';

/** Renders only when there are several service areas to choose from. */
export function ServiceAreaField() {
  const query = useQuery(listServiceAreasOptions());
  const { field, fieldState } = useController<ApplicationValues, 'serviceAreaId'>({ name: 'serviceAreaId' });
  const hasChoice = (query.data?.items.length ?? 0) > 1;
  // The server asked for a choice, so the list failed to load or an area has opened since.
  const isListOutdated = fieldState.invalid && !hasChoice;
  const { refetch } = query;

  useEffect(() => {
    if (isListOutdated) void refetch();
  }, [isListOutdated, refetch]);

  if (!hasChoice && !isListOutdated) return null;

  return (
    <Section title="Where you’ll drive">
      <FieldMessage error={fieldState.error?.message} />
      <QueryState query={query}>
        {({ items }) =>
          items.map(({ id, name }) => (
            <SelectableCard
              key={id}
              aria-label={name}
              isSelected={id === field.value}
              onPress={() => field.onChange(id)}
            >
              <Row gap="md">
                <Stack isFlexible>
                  <Text variant="bodyStrong">{name}</Text>
                </Stack>
                {id === field.value && <Icon name="checkmark-circle" size={22} color="accentText" />}
              </Row>
            </SelectableCard>
          ))
        }
      </QueryState>
    </Section>
  );
}
