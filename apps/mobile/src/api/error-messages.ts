export const NETWORK_ERROR_MESSAGE = 'We can’t reach Longbed. Check your connection and try again.';
export const UNKNOWN_ERROR_MESSAGE = 'Something went wrong on our side. Please try again.';
const NO_ROUTE_MESSAGE = 'We can’t find a road between these stops. Move a pin to a nearby street.';

/** The user's words for each `code` of the server's error responses. */
export const errorMessages: Record<string, string> = {
  // Any request
  account_deleted: 'Your account is deleted.',
  conflict: 'This changed a moment ago. Take another look and try again.',
  forbidden: 'Your account can’t do that.',
  invalid_request: 'Something you entered isn’t valid. Check it and try again.',
  not_found: 'We couldn’t find that. It may have been removed.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  unavailable: 'Longbed is briefly unavailable. Try again in a moment.',

  // Sign-in
  email_unavailable: 'We can’t send email right now. Try again in a few minutes.',
  code_expired: 'That code has expired or was tried too often. Send a new one.',
  invalid_identifier: 'Enter a US phone number or an email address.',
  phone_sign_in_unavailable: 'We can’t text codes right now. Use your email address instead.',
  wrong_code: 'That code isn’t right. Check it and try again.',

  // Booking
  no_road_nearby: 'A truck can’t get to one of the stops. Move the pin closer to a street.',
  no_route: NO_ROUTE_MESSAGE,
  out_of_service_area: 'Not in our area yet',
  quote_expired: 'That price has expired. Check the new one and confirm again.',
  route_not_found: NO_ROUTE_MESSAGE,
  saved_address_limit_reached: 'You’ve saved as many addresses as we can keep. Remove one first.',
  saved_address_name_taken: 'You already have an address with that name.',
  slot_unavailable: 'We need more notice for a scheduled haul. Pick a later time, or book it for now.',

  // Photos
  invalid_photo: 'We can’t read that photo. Try another one.',
  photo_id_in_use: 'We couldn’t save that photo. Remove it and add it again.',
  photo_not_found: 'One of your photos has expired. Remove it and add it again.',
  photo_too_large: 'That photo is too large. Try another one.',

  // Jobs
  cancellation_fee_changed: 'The cancellation fee just changed. Take another look.',
  driver_not_replaceable: 'Your driver is back on the map, so we can’t replace them now.',
  job_state_changed: 'This haul just moved on, so that’s no longer possible.',

  // Driving
  driver_not_approved: 'Your driving is paused, so you can’t go Online.',
  job_in_progress: 'Finish your haul first.',
  offer_closed: 'This offer is no longer available.',
  photo_required: 'Add at least one photo first.',
  pickup_wait_too_short: 'Wait at the pickup a little longer before you cancel.',
  too_many_photos: 'This step already has all the photos it can take.',
  unsendable: 'This couldn’t be sent from your phone.',

  // Payments
  driver_account_deleted: 'Your driver has left Longbed, so they can’t receive a tip.',
  job_not_delivered: 'You can rate and tip once your haul is delivered.',
  payment_declined: 'That card was declined. Try another one.',
  payment_method_in_use: 'This card is paying for a haul. You can remove it when that haul ends.',
  payment_method_not_found: 'That card is no longer saved. Choose another one.',
  payment_outcome_unknown: 'The bank hasn’t answered yet. Try again: you won’t be charged twice.',
  payment_pending: 'We’re still waiting on the card you tried first. Try again in a minute.',
  payment_token_refused: 'Those details weren’t accepted. Check them and try again.',
  tip_amount_invalid: 'That tip is more than we can take. Enter a smaller one.',
  tip_exists: 'You’ve already sent a tip for this haul.',
  tip_window_closed: 'Tips close 24 hours after delivery, so this one wasn’t charged.',
  too_many_payment_methods: 'You’ve saved as many cards as we can keep. Remove one first.',
  unpaid_charge: 'Pay for your last haul before you book another.',

  // Accounts and support
  chat_closed: 'This chat has ended.',
  chat_recipient_changed: 'You wrote this to your earlier driver.',
  damage_not_reportable: 'Damage can be reported once the item has been loaded.',
  damage_window_closed: 'This haul ended over 14 days ago. Choose General help and we’ll see what we can do.',
  deletion_blocked_by_job: 'You have a haul that’s booked or under way. Finish or cancel it first.',
  deletion_blocked_by_charge: 'A charge for one of your hauls is still open. Settle it first.',
  deletion_blocked_by_payout: 'We still owe you a payout, and it’s on its way. Try again later.',
  driver_state_changed: 'Your driver record changed a moment ago. Go back to see it.',
  identifier_in_use: 'That already belongs to another Longbed account.',
  insurance_expired: 'This card has expired. Use one that’s still valid.',
  message_id_in_use: 'We couldn’t send that message. Write it again.',
  no_service_area: 'We aren’t taking applications right now.',
  renewal_pending: 'We’re still reviewing the card you sent. You can send another once we’ve answered.',
  service_area_required: 'Choose where you’ll drive.',
  underage: 'You must be 21 or older to drive with Longbed.',
};
