import type { CreateJobRequest, CreateQuoteRequest, QuoteResponse, SizeTier } from '@longbed/api-client';

import { toStopRequest, type DraftStop, type PinOrigin, type StopKind } from '@/features/addresses/draft-stop';
import type { DraftPhoto } from '@/features/photos/hooks/use-photo-uploads';

type LockedQuote = {
  /** The JSON of the request that it answers. An edit that changes the request makes it obsolete. */
  requestKey: string;
  quote: QuoteResponse;
  /** The price of the expired quote that it replaced. */
  previousPriceCents: number | null;
};

/** Everything that the user has entered for a job that is not booked yet. */
export type BookingDraft = {
  pickup: DraftStop | null;
  dropoff: DraftStop | null;
  /** What is typed in the field of a stop that is not chosen yet. */
  searchTexts: Record<StopKind, string>;
  /** Where the pin screen starts. */
  pinOrigin: PinOrigin | null;
  itemDescription: string;
  sizeTier: SizeTier | null;
  photos: DraftPhoto[];
  note: string;
  hasLiftingHelp: boolean;
  isScheduled: boolean;
  scheduledFor: string | null;
  lockedQuote: LockedQuote | null;
  /** A Confirm that was sent and not answered. It may have created a job. */
  pendingConfirmation: { quoteId: string; expiresAt: string } | null;
};

export const EMPTY_DRAFT: BookingDraft = {
  pickup: null,
  dropoff: null,
  searchTexts: { pickup: '', dropoff: '' },
  pinOrigin: null,
  itemDescription: '',
  sizeTier: null,
  photos: [],
  note: '',
  hasLiftingHelp: false,
  isScheduled: false,
  scheduledFor: null,
  lockedQuote: null,
  pendingConfirmation: null,
};

export function hasContent({ pickup, dropoff, itemDescription, note, photos }: BookingDraft): boolean {
  return Boolean(pickup || dropoff || itemDescription || note || photos.length > 0);
}

export function setStop(draft: BookingDraft, kind: StopKind, stop: DraftStop): Partial<BookingDraft> {
  return { [kind]: stop, searchTexts: { ...draft.searchTexts, [kind]: '' } };
}

/** Typing clears the stop, so a field never shows one address while another is booked. */
export function setSearchText(draft: BookingDraft, kind: StopKind, text: string): Partial<BookingDraft> {
  return { [kind]: null, searchTexts: { ...draft.searchTexts, [kind]: text } };
}

export function swapStops({ pickup, dropoff, searchTexts }: BookingDraft): Partial<BookingDraft> {
  return {
    pickup: dropoff,
    dropoff: pickup,
    searchTexts: { pickup: searchTexts.dropoff, dropoff: searchTexts.pickup },
  };
}

export function findMissingStop({ pickup, dropoff }: BookingDraft): StopKind | null {
  if (!pickup) return 'pickup';
  return dropoff ? null : 'dropoff';
}

/** Returns null while the draft lacks something that a quote needs. */
export function buildQuoteRequest(draft: BookingDraft): CreateQuoteRequest | null {
  const { pickup, dropoff, sizeTier, isScheduled, scheduledFor } = draft;
  if (!pickup || !dropoff || !sizeTier || (isScheduled && !scheduledFor)) return null;
  return {
    pickup: toStopRequest(pickup),
    dropoff: toStopRequest(dropoff),
    sizeTier,
    scheduledFor: isScheduled ? scheduledFor : null,
  };
}

export function buildJobRequest(draft: BookingDraft, quoteId: string, paymentMethodId: string): CreateJobRequest {
  return {
    quoteId,
    paymentMethodId,
    itemDescription: draft.itemDescription.trim(),
    itemPhotoIds: draft.photos.map(({ id }) => id),
    note: draft.note.trim() || null,
    hasLiftingHelp: draft.hasLiftingHelp,
  };
}
