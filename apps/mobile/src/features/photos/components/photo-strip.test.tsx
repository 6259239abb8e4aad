import { act, screen } from '@testing-library/react-native';

import { dismissOverlays } from '@/components';
import { pressButton, renderWithProviders } from '@/testing/render';

import { PhotoStrip } from './photo-strip';

const PHOTOS = [
  { id: 'photo-1', uri: 'file:///1.jpg' },
  { id: 'photo-2', uri: 'file:///2.jpg' },
];

it('opens the viewer at the tapped photo', async () => {
  renderWithProviders(<PhotoStrip photos={PHOTOS} />);

  await pressButton('View photo 2');

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

it('closes the viewer with the other overlays, so that it cannot cover an offer', async () => {
  renderWithProviders(<PhotoStrip photos={PHOTOS} />);
  await pressButton('View photo 1');

  act(dismissOverlays);

  expect(screen.queryByText('Photo 1 of 2')).toBeNull();
});
