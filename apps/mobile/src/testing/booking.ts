import type { Place, QuoteResponse, Slot, SlotCalendar, SlotDay } from '@longbed/api-client';

import type { BookingDraft } from '@/features/booking/draft';
import { getDraftStore } from '@/features/booking/draft-store';

import { createTestAdapters } from './adapters';
import { buildJob, buildUser } from './builders';
import { httpMock } from './http';
import { renderScreen } from './render';

const { pickup, dropoff, polyline } = buildJob();

export const STOPS = { pickup, dropoff };

export function buildPlace(overrides: Partial<Place> = {}): Place {
  const label = overrides.label ?? '924 5th St NE';
  return {
    placeId: label,
    kind: 'address',
    label,
    name: null,
    streetAddress: label,
    neighborhood: 'Near Northeast',
    postcode: '20002',
    lat: pickup.lat,
    lng: pickup.lng,
    distanceM: null,
    inServiceArea: true,
    serviceAreaId: 'area-1',
    isApproximate: false,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<QuoteResponse> = {}): QuoteResponse {
  return {
    id: 'quote-1',
    ...STOPS,
    polyline,
    distanceKm: 10.2,
    durationMin: 22,
    sizeTier: 'large',
    priceCents: 7600,
    breakdown: { baseCents: 2500, distanceCents: 1632, sizeCents: 3500, roundingCents: -32, minimumCents: 0 },
    scheduledFor: null,
    expiresAt: new Date(Date.now() + 600_000).toISOString(),
    ...overrides,
  };
}

export function buildSlot(startsAt: string, overrides: Partial<Slot> = {}): Slot {
  return { startsAt, zoneAbbreviation: 'EST', isAvailable: true, ...overrides };
}

export function buildSlotDay(slots: Slot[]): SlotDay {
  return { date: slots[0]!.startsAt.slice(0, 10), isAvailable: slots.some((slot) => slot.isAvailable), slots };
}

export function buildSlotCalendar(days: SlotDay[]): SlotCalendar {
  return { timezone: 'America/New_York', timezoneName: 'Eastern Time', minLeadHours: 2, maxLeadDays: 6, days };
}

export function mockList(path: string, items: object[]) {
  httpMock.onGet(new RegExp(`^${path}(\\?|$)`)).reply(200, { items, nextCursor: null });
}

export function mockTierPrices() {
  const tiers = Object.entries({ small: 4100, medium: 5600, large: 7600, extra_large: 9600 }).map(
    ([sizeTier, priceCents]) => ({ sizeTier, priceCents }),
  );
  httpMock
    .onPost('/tier-prices')
    .reply(200, { serviceAreaId: 'area-1', distanceKm: 10.2, durationMin: 22, polyline, tiers });
}

/** Renders `Screen` for a user whose draft holds `draft`, and returns the draft's store too. */
export async function renderWithDraft(
  Screen: Parameters<typeof renderScreen>[0],
  draft: Partial<BookingDraft>,
  { adapters = createTestAdapters(), ...options }: Parameters<typeof renderScreen>[1] = {},
) {
  const store = getDraftStore(adapters, buildUser().id);
  await store.persist.rehydrate();
  store.setState(draft);
  return { store, ...renderScreen(Screen, { adapters, ...options }) };
}
