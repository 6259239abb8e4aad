export const JOB_STEP_LABELS = ['To pickup', 'Load', 'To drop-off', 'Deliver'];

/** What differs between the two stops of a job. */
export const stopWordings = {
  pickup: {
    name: 'Pickup',
    photoLabel: 'Pickup photos',
    photoHint: 'Show the item loaded in your truck bed.',
    missingPhotoHint: 'Add a photo of the load to start.',
    stepLabel: 'Start Job',
    overrideLabel: 'Start anyway',
  },
  dropoff: {
    name: 'Drop-off',
    photoLabel: 'Delivery photos',
    photoHint: 'Show the item where you left it.',
    missingPhotoHint: 'Add a photo of the delivery to finish.',
    stepLabel: 'Mark Complete',
    overrideLabel: 'Complete anyway',
  },
} as const;
