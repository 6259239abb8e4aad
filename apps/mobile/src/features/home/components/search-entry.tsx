import { useNavigation } from '@react-navigation/native';

import { Chip, Icon, Pressable, Row, showActionSheet, Text } from '@/components';
import { useDraft, useDraftStore } from '@/features/booking/hooks/use-draft';
import { createStyles, radius, spacing } from '@/theme';

export function SearchEntry() {
  const styles = useStyles();
  const navigation = useNavigation();
  const store = useDraftStore();
  const isScheduled = useDraft((draft) => draft.isScheduled);

  function startBooking(isForLater: boolean) {
    store.setState({ isScheduled: isForLater });
    navigation.navigate('NewJobWhere');
  }

  function showTimingOptions() {
    void showActionSheet({
      title: 'When do you need a truck?',
      actions: [
        {
          label: 'Now',
          description: 'We’ll find the nearest truck',
          icon: 'flash-outline',
          onPress: () => startBooking(false),
        },
        {
          label: 'Later',
          description: 'Choose a day and a time',
          icon: 'calendar-outline',
          onPress: () => startBooking(true),
        },
      ],
    });
  }

  return (
    <Row style={styles.entry}>
      <Pressable aria-label="Where from / to" onPress={() => startBooking(isScheduled)} style={styles.search}>
        <Icon name="search" color="accentText" />
        <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          Where from / to
        </Text>
      </Pressable>
      <Chip
        icon={isScheduled ? 'calendar-outline' : 'time-outline'}
        label={isScheduled ? 'Later' : 'Now'}
        onPress={showTimingOptions}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: {
    paddingRight: 10,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  search: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 14 },
  label: { flex: 1, marginRight: spacing.xs },
}));
