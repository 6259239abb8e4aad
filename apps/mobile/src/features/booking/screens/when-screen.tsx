import { getSlotCalendarOptions } from '@longbed/api-client';
import { formatCount, joinDetails } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';

import {
  Button,
  Icon,
  IconTile,
  QueryState,
  Row,
  RowText,
  Section,
  SelectableCard,
  SkeletonList,
  Stack,
  type IconName,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';

import { BookingReview } from '../components/booking-review';
import { SlotPicker } from '../components/slot-picker';
import { StepScreen } from '../components/step-screen';
import { useDraft, useDraftStore } from '../hooks/use-draft';
import { useTierPrices } from '../hooks/use-tier-prices';
import { findSlotDay, formatWeekdayTime } from '../slot-groups';

const CALENDAR_REFRESH_INTERVAL_MS = 60_000;

type TimingOptionProps = { icon: IconName; title: string; subtitle: string; isSelected: boolean; onPress: () => void };

function TimingOption({ icon, title, subtitle, isSelected, onPress }: TimingOptionProps) {
  return (
    <SelectableCard isSelected={isSelected} onPress={onPress}>
      <Row gap="md">
        <IconTile name={icon} />
        <RowText title={title} subtitle={subtitle} />
        {isSelected && <Icon name="checkmark-circle" size={22} color="accentText" />}
      </Row>
    </SelectableCard>
  );
}

export function WhenScreen({ navigation }: ScreenProps<'NewJobWhen'>) {
  const store = useDraftStore();
  const isScheduled = useDraft((draft) => draft.isScheduled);
  const scheduledFor = useDraft((draft) => draft.scheduledFor);
  const prices = useTierPrices();
  const calendarQuery = useQuery({
    ...getSlotCalendarOptions({ path: { area_id: prices.data?.serviceAreaId ?? '' } }),
    enabled: prices.data !== undefined,
    refetchInterval: CALENDAR_REFRESH_INTERVAL_MS,
    meta: { isTransient: true },
  });
  const calendar = calendarQuery.data;
  const slot = isScheduled && calendar && findSlotDay(calendar, scheduledFor) ? scheduledFor : null;
  const needsSlot = isScheduled && slot === null;

  return (
    <StepScreen
      step="When"
      title="When should we come?"
      footer={
        (!isScheduled || calendar) && (
          <Button
            label={needsSlot ? 'Pick a time' : joinDetails('See price', slot && formatWeekdayTime(slot))}
            disabled={needsSlot}
            onPress={() => navigation.navigate('Quote')}
          />
        )
      }
    >
      <Stack role="radiogroup" aria-label="When" gap="md">
        <TimingOption
          icon="flash-outline"
          title="Now"
          subtitle="We’ll find the nearest truck"
          isSelected={!isScheduled}
          onPress={() => store.setState({ isScheduled: false })}
        />
        <TimingOption
          icon="calendar-outline"
          title="Schedule"
          subtitle={
            calendar
              ? `From ${formatCount(calendar.minLeadHours, 'hour')} to ${formatCount(calendar.maxLeadDays, 'day')} ahead`
              : 'Choose a day and a time'
          }
          isSelected={isScheduled}
          onPress={() => store.setState({ isScheduled: true })}
        />
      </Stack>
      {!isScheduled && (
        <Section title="Your haul">
          <Stack gap="md">
            <BookingReview />
          </Stack>
        </Section>
      )}
      {isScheduled && (
        <QueryState
          query={prices.data ? calendarQuery : { ...prices, data: undefined }}
          skeleton={<SkeletonList rowCount={4} rowHeight={52} />}
        >
          {(loadedCalendar) => (
            <SlotPicker
              calendar={loadedCalendar}
              value={scheduledFor}
              onChange={(startsAt) => store.setState({ scheduledFor: startsAt })}
            />
          )}
        </QueryState>
      )}
    </StepScreen>
  );
}
