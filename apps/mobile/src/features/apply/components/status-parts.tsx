import type { DriverProfileResponse } from '@longbed/api-client';
import { formatFullDate, type Tone } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  ListRow,
  Section,
  Stack,
  StatusPill,
  Text,
  TruckIllustration,
  useIsNarrow,
  useIsShortScreen,
} from '@/components';
import { spacing } from '@/theme';

import { getRelativeDate } from '../relative-date';

type Pill = { label: string; tone: Tone };

const statusPills: Record<DriverProfileResponse['status'], Pill> = {
  submitted: { label: 'Submitted', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  suspended: { label: 'Suspended', tone: 'warning' },
};

const checkPills: Record<DriverProfileResponse['backgroundCheck'], Pill> = {
  pending: { label: 'Pending', tone: 'info' },
  clear: { label: 'Clear', tone: 'success' },
  failed: { label: 'Not clear', tone: 'danger' },
};

type StatusHeroProps = { profile: DriverProfileResponse; title: string; message: string };

/** The status in large, with ops' reason when there is one. */
export function StatusHero({ profile: { status, statusReason }, title, message }: StatusHeroProps) {
  const illustrationWidth = useIsShortScreen() ? 110 : 170;

  return (
    <>
      <Stack gap="sm" align="center" style={styles.hero}>
        <TruckIllustration load={status === 'approved' ? 'large' : 'empty'} width={illustrationWidth} />
        <StatusPill {...statusPills[status]} />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {statusReason && (
        <Section title="Reason">
          <Card>
            <Text selectable>{statusReason}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}

export function DriverDetails({ profile }: { profile: DriverProfileResponse }) {
  const isExpired = profile.insuranceExpiresOn <= getRelativeDate(0, 'day');
  const isNarrow = useIsNarrow();
  const checkPill = checkPills[profile.backgroundCheck];

  return (
    <Card style={styles.details}>
      <ListRow
        icon="car-outline"
        title={`${profile.truckYear} ${profile.truckMake} ${profile.truckModel}`}
        subtitle={profile.plate}
        hasDivider
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Insurance"
        subtitle={`${isExpired ? 'Expired' : 'Expires'} ${formatFullDate(profile.insuranceExpiresOn)}`}
        hasDivider
      />
      <ListRow
        icon="document-text-outline"
        title="Background check"
        subtitle={isNarrow ? checkPill.label : undefined}
        trailing={!isNarrow && <StatusPill {...checkPill} />}
      />
    </Card>
  );
}

export function ContactSupportButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Contact support"
      variant="text"
      onPress={() => navigation.navigate('NewSupportThread', { topic: 'driving' })}
    />
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.sm },
  details: { paddingVertical: spacing.xs },
});
