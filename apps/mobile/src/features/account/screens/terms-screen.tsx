import { getConfigOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import { Card, QueryState, Screen, Section, SkeletonList, Stack, Text } from '@/components';

import { buildTerms, type Clause } from '../terms';

function ClauseText({ title, text }: Clause) {
  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">{title}</Text>
      <Text color="textSecondary" selectable>
        {text}
      </Text>
    </Stack>
  );
}

export function TermsScreen() {
  const query = useQuery(getConfigOptions());

  return (
    <Screen title="Terms and data credits">
      <QueryState query={query} skeleton={<SkeletonList rowCount={2} rowHeight={320} />}>
        {(config) =>
          Object.entries(buildTerms(config)).map(([heading, clauses]) => (
            <Section key={heading} title={heading}>
              <Card>
                <Stack gap="lg">
                  {clauses.map((clause) => (
                    <ClauseText key={clause.title} {...clause} />
                  ))}
                </Stack>
              </Card>
            </Section>
          ))
        }
      </QueryState>
    </Screen>
  );
}
