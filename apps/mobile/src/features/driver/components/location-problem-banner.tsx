import { Banner } from '@/components';

const wordings = {
  denied: {
    title: 'Allow location all the time',
    message: 'Turn on Precise Location too. We can’t send you nearby hauls without both.',
  },
  revoked: {
    title: 'Location access was turned off',
    message: 'We took you Offline. Allow precise location all the time to go back Online.',
  },
  no_fix: {
    title: 'We can’t find your location',
    message: 'Turn on location services, or move outdoors, to get offers.',
  },
};

/** Why the phone cannot report the driver's position. */
export type LocationProblem = keyof typeof wordings;

export function LocationProblemBanner({ problem }: { problem: LocationProblem }) {
  return <Banner tone="warning" icon="location-outline" {...wordings[problem]} />;
}
