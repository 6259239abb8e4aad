import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '@/testing/render';

import { Banner } from './banner';
import { FieldMessage } from './field';

it.each([
  {
    element: <Banner tone="danger" title="Declined" message="Try another card." />,
    expected: 'Declined. Try another card.',
  },
  { element: <FieldMessage error="Try another card." />, expected: 'Try another card.' },
])('announces "$expected" to VoiceOver', async ({ element, expected }) => {
  renderWithProviders(element);

  await screen.findByText('Try another card.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
});
