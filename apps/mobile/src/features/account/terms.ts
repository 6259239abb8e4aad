import type { ClientConfig } from '@longbed/api-client';
import { formatPrice } from '@longbed/shared';

export type Clause = { title: string; text: string };

export function buildTerms({ cancellationFeeCents, driverSharePercent }: ClientConfig): Record<string, Clause[]> {
  return {
    'Booking a haul': [
      { title: 'Cargo only', text: 'Your item must fit in a pickup’s bed. Longbed never carries passengers.' },
      {
        title: 'A fixed price',
        text: 'You see the price before you book. We hold it on your card when you confirm, and charge it on delivery.',
      },
      {
        title: 'Cancelling',
        text: `It’s free until a driver accepts, and ${formatPrice(cancellationFeeCents)} after that. A loaded haul can’t be cancelled in the app.`,
      },
      {
        title: 'Damage',
        text: 'Every haul is photographed at pickup and delivery. Report damage through Support within 14 days.',
      },
    ],
    'Driver terms': [
      {
        title: 'Who can drive',
        text: 'You’re 21 or older, own a pickup, hold valid auto insurance and pass a background check. Driving pauses when your insurance expires.',
      },
      {
        title: 'Never passengers',
        text: 'Carry cargo only. If someone asks for a ride, say no and report it through Support.',
      },
      {
        title: 'Your pay',
        text: `You keep ${driverSharePercent}% of each fare and every tip. We pay your bank on Tuesdays and Fridays.`,
      },
    ],
    'Your data': [
      {
        title: 'Location',
        text: 'A driver shares their location while Online, and a customer sees it only during their own haul. A customer’s location only centers the map and sets the pickup.',
      },
      {
        title: 'Cards and bank accounts',
        text: 'The numbers go straight to our payment processor. Longbed keeps only the last four digits.',
      },
      {
        title: 'Deleting your account',
        text: 'You can delete it from the menu. Amounts and dates stay for accounting.',
      },
    ],
    'Data credits': [
      {
        title: 'Addresses and routes',
        text: '© OpenStreetMap contributors, available under the Open Database License (openstreetmap.org/copyright).',
      },
      { title: 'Map view', text: 'Google Maps Platform.' },
      {
        title: 'Type and icons',
        text: 'Plus Jakarta Sans and Sora, under the SIL Open Font License. Ionicons, under the MIT License.',
      },
    ],
  };
}
