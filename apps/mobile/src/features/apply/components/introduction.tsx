import { getConfigOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  GlowCard,
  ListRow,
  QueryState,
  Row,
  Screen,
  Section,
  SkeletonList,
  Stack,
  StatTile,
  Text,
  TruckIllustration,
} from '@/components';
import { spacing } from '@/theme';

const REQUIREMENTS = [
  { icon: 'person-outline', title: 'Be 21 or older' },
  { icon: 'car-outline', title: 'Own a pickup truck' },
  { icon: 'shield-checkmark-outline', title: 'Hold valid auto insurance' },
  { icon: 'document-text-outline', title: 'Pass a background check' },
] as const;

export function Introduction({ onStart }: { onStart: () => void }) {
  const config = useQuery(getConfigOptions());

  return (
    <Screen title="Apply to Drive" footer={config.data && <Button label="Start application" onPress={onStart} />}>
      <QueryState query={config} skeleton={<SkeletonList rowCount={2} rowHeight={200} />}>
        {({ driverSharePercent }) => (
          <>
            <GlowCard>
              <Stack gap="xs">
                <TruckIllustration load="large" width={160} />
                <Text variant="title" role="heading">
                  Put your pickup to work
                </Text>
                <Text color="textSecondary">
                  Drive when you like, see the pay before you accept, and get paid twice a week.
                </Text>
              </Stack>
            </GlowCard>
            <Row gap="sm" align="stretch">
              <StatTile value={`${driverSharePercent}%`} label="of fares" />
              <StatTile value="100%" label="of tips" />
              <StatTile value="Tue, Fri" label="payouts" />
            </Row>
            <Section title="To drive, you need to">
              <Card style={styles.requirements}>
                {REQUIREMENTS.map((requirement, index) => (
                  <ListRow key={requirement.title} hasDivider={index < REQUIREMENTS.length - 1} {...requirement} />
                ))}
              </Card>
            </Section>
            <Text variant="caption" color="textSecondary">
              Have your truck, your insurance card and your bank details at hand.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ requirements: { paddingVertical: spacing.xs } });
