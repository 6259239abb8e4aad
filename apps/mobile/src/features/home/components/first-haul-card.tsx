import { useNavigation } from '@react-navigation/native';

import { GlowCard, Row, RowText, TruckIllustration } from '@/components';

export function FirstHaulCard() {
  const navigation = useNavigation();

  return (
    <GlowCard onPress={() => navigation.navigate('NewJobWhere')}>
      <Row gap="md">
        <RowText title="Book your first haul" subtitle="See a fixed price first, then watch your truck arrive." />
        <TruckIllustration load="large" width={104} />
      </Row>
    </GlowCard>
  );
}
