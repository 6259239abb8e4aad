import type { SlotCalendar, SlotDay } from '@longbed/api-client';
import { formatDay, formatTimestamp, formatWeekday, joinDetails } from '@longbed/shared';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner, Section, SelectableCard, Text } from '@/components';
import { spacing } from '@/theme';

import { findSlotDay, groupSlots } from '../slot-groups';

const DAY_WIDTH = 60;
/** How many days stay visible before the one that the strip opens at. */
const LEADING_DAY_COUNT = 2;

type DayTileProps = { day: SlotDay; isToday: boolean; isSelected: boolean; onPress: () => void };

function DayTile({ day, isToday, isSelected, onPress }: DayTileProps) {
  return (
    <SelectableCard
      isCompact
      isSelected={isSelected}
      disabled={!day.isAvailable}
      accessibilityLabel={day.isAvailable ? formatDay(day.date) : `${formatDay(day.date)}, unavailable`}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="caption" color="textSecondary">
        {isToday ? 'Today' : formatWeekday(day.date)}
      </Text>
      <Text variant="bodyStrong" style={!day.isAvailable && styles.unavailable}>
        {formatTimestamp(day.date, 'D')}
      </Text>
    </SelectableCard>
  );
}

type SlotPickerProps = { calendar: SlotCalendar; value: string | null; onChange: (startsAt: string | null) => void };

export function SlotPicker({ calendar, value, onChange }: SlotPickerProps) {
  const stripRef = useRef<ScrollView>(null);
  const valueDay = findSlotDay(calendar, value);
  const [date, setDate] = useState(valueDay?.date);
  const availableDays = calendar.days.filter(({ isAvailable }) => isAvailable);
  const shownDay = availableDays.find((day) => day.date === date) ?? availableDays[0];

  function scrollToValueDay() {
    const index = valueDay ? calendar.days.indexOf(valueDay) : 0;
    stripRef.current?.scrollTo({
      x: Math.max(0, index - LEADING_DAY_COUNT) * (DAY_WIDTH + spacing.sm),
      animated: false,
    });
  }

  function showDay(day: SlotDay) {
    setDate(day.date);
    // A time on a day that is no longer shown must not be booked by accident.
    if (day !== valueDay) onChange(null);
  }

  return (
    <>
      <ScrollView
        ref={stripRef}
        horizontal
        role="radiogroup"
        aria-label="Day"
        showsHorizontalScrollIndicator={false}
        onLayout={scrollToValueDay}
        style={styles.strip}
        contentContainerStyle={styles.days}
      >
        {calendar.days.map((day, index) => (
          <DayTile
            key={day.date}
            day={day}
            isToday={index === 0}
            isSelected={day === shownDay}
            onPress={() => showDay(day)}
          />
        ))}
      </ScrollView>
      {value !== null && !valueDay && (
        <Banner tone="warning" message="The time you picked is too soon now. Pick a later one." />
      )}
      {shownDay &&
        groupSlots(shownDay).map(({ title, slots }) => (
          <Section key={title} title={joinDetails(title, calendar.timezoneName)}>
            <View role="radiogroup" aria-label={title} style={styles.slots}>
              {slots.map(({ startsAt, label, isAvailable }) => (
                <View key={startsAt} style={styles.slot}>
                  <SelectableCard
                    isCompact
                    isSelected={isAvailable && startsAt === value}
                    disabled={!isAvailable}
                    onPress={() => onChange(startsAt)}
                  >
                    <Text variant="bodyStrong" align="center" style={!isAvailable && styles.unavailable}>
                      {label}
                    </Text>
                  </SelectableCard>
                </View>
              ))}
            </View>
          </Section>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  days: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: { minWidth: DAY_WIDTH },
  slots: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  slot: { width: '33.33%', padding: spacing.xs },
  unavailable: { textDecorationLine: 'line-through' },
});
