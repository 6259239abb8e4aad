import type { Tone } from './tokens';

export const jobStatusLabels = {
  scheduled: 'Scheduled',
  searching: 'Finding driver',
  unmatched: 'No driver yet',
  assigned: 'Matched',
  en_route_pickup: 'On the way',
  loaded: 'Loaded',
  delivered: 'Delivered',
  paid: 'Paid',
  cancelled: 'Cancelled',
} as const;

export const jobStatusTones: Record<keyof typeof jobStatusLabels, Tone> = {
  scheduled: 'info',
  searching: 'accent',
  unmatched: 'warning',
  assigned: 'accent',
  en_route_pickup: 'accent',
  loaded: 'accent',
  delivered: 'success',
  paid: 'success',
  cancelled: 'neutral',
};

export const sizeTiers = ['small', 'medium', 'large', 'extra_large'] as const;

export const sizeTierLabels: Record<(typeof sizeTiers)[number], string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  extra_large: 'Extra-Large',
};

export const sizeTierExamples: Record<(typeof sizeTiers)[number], string> = {
  small: 'Chair, TV, a few boxes',
  medium: 'Dresser, grill, desk',
  large: 'Couch, mattress, washer',
  extra_large: 'Sectional, full bed load',
};
