import type { JobAction, OpsOffer, TimelineEvent } from '@longbed/api-client';
import { formatOrdinal, formatTime, joinDetails, type Tone } from '@longbed/shared';

import { formatMeters, getPersonName } from '@/format';

const MIN_REPORTED_DELAY_MS = 60_000;

const ACTION_LOOKS: Record<JobAction, { label: string; tone: Tone; namesActor?: boolean }> = {
  book: { label: 'Booked', tone: 'success' },
  start_search: { label: 'Search started', tone: 'success' },
  time_out_search: { label: 'No driver found', tone: 'warning' },
  keep_waiting: { label: 'Customer kept waiting', tone: 'neutral' },
  accept: { label: 'Accepted', tone: 'success', namesActor: true },
  depart: { label: 'Left for the pickup', tone: 'success' },
  withdraw: { label: 'Given up', tone: 'warning', namesActor: true },
  replace_driver: { label: 'Driver replaced', tone: 'warning', namesActor: true },
  start: { label: 'Loaded', tone: 'success' },
  complete: { label: 'Delivered', tone: 'success' },
  capture: { label: 'Fare captured', tone: 'success' },
  cancel: { label: 'Cancelled', tone: 'danger', namesActor: true },
  ops_complete: { label: 'Completed', tone: 'warning', namesActor: true },
  ops_cancel: { label: 'Cancelled', tone: 'danger', namesActor: true },
  late_step: { label: 'Late step sent', tone: 'warning', namesActor: true },
};

function describeOffer({ action, actor }: TimelineEvent, offers: OpsOffer[]): string | undefined {
  const index = offers.findIndex((offer) => offer.status === 'accepted' && offer.driver.id === actor?.id);
  return action === 'accept' && index >= 0 ? `${formatOrdinal(index + 1)} offer` : undefined;
}

/** A step that waited in the phone's offline queue happened earlier than the server heard of it. */
function describeDelay({ deviceTime, createdAt }: TimelineEvent): string | undefined {
  const isDelayed = deviceTime && Date.parse(createdAt) - Date.parse(deviceTime) >= MIN_REPORTED_DELAY_MS;
  return isDelayed ? `${formatTime(deviceTime)} on the phone` : undefined;
}

export function describeEvent(
  event: TimelineEvent,
  offers: OpsOffer[],
): { title: string; caption: string; tone: Tone } {
  const { label, tone, namesActor } = ACTION_LOOKS[event.action];
  const distance = event.distanceFromStopM !== null && `${formatMeters(event.distanceFromStopM)} from the stop`;
  return {
    title: namesActor && event.actor ? `${label} by ${getPersonName(event.actor)}` : label,
    caption: joinDetails(describeOffer(event, offers), distance, describeDelay(event), event.reason),
    tone,
  };
}
