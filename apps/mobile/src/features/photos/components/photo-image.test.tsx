import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestAdapters } from '@/testing/adapters';
import { renderWithProviders } from '@/testing/render';

import { PhotoImage } from './photo-image';

it.each([
  ['file:///previous/a.jpg', 'file:///current/a.jpg'],
  ['https://api.test/previous/a.jpg', 'https://api.test/previous/a.jpg'],
])('loads %s from %s after an update moved the documents directory', (uri, expectedUri) => {
  const adapters = createTestAdapters();
  adapters.files.resolveUri.mockImplementation((storedUri) => storedUri.replace('previous', 'current'));

  renderWithProviders(<PhotoImage photo={{ id: 'a', uri }} />, { adapters });

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(expectedUri);
});
