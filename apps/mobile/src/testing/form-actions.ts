import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

// By label, because a role query inspects every element of every stacked screen.
export async function pressByLabel(label: string | RegExp) {
  const button = await screen.findByLabelText(label);
  await waitFor(() => expect(button).toBeEnabled());
  await act(async () => void fireEvent.press(button));
}

export async function fillFields(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    const input = await screen.findByLabelText(new RegExp(`^${label}`));
    await act(async () => void fireEvent.changeText(input, text));
  }
}

export async function chooseDate(label: RegExp, date: string) {
  await pressByLabel(label);
  await act(async () => void fireEvent(screen.getByTestId('date-picker'), 'confirm', date));
}

export async function addPhoto() {
  await pressByLabel('Add a photo');
  const libraryOption = await screen.findByText('Choose from library');
  await act(async () => void fireEvent.press(libraryOption));
  await screen.findByLabelText('Remove photo 1');
}
