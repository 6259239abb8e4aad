import { formatDate } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components';
import { useDriverProfile } from '@/features/apply/hooks/use-driver-profile';

/** Renders only while an approved driver's insurance is about to expire and no new card is under review. */
export function InsuranceReminder() {
  const navigation = useNavigation();
  const { data: profile } = useDriverProfile();

  return profile?.status === 'approved' && profile.isInsuranceExpiring && !profile.renewalExpiresOn ? (
    <Banner
      tone="info"
      icon="shield-checkmark-outline"
      title={`Your insurance expires ${formatDate(profile.insuranceExpiresOn)}`}
      action={{ label: 'Update', onPress: () => navigation.navigate('ApplyToDrive') }}
    />
  ) : null;
}
