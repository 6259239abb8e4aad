import { fireEvent, screen } from '@testing-library/react-native';

import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { NewSupportThreadScreen } from './new-support-thread-screen';

function submitMessage(params: object, text: string) {
  renderScreen(NewSupportThreadScreen, { params, routes: ['SupportThread'] });
  fireEvent.changeText(screen.getByLabelText('Your message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send message' }));
}

it('opens a passenger report that is linked to its job', async () => {
  httpMock.onPost('/support/threads').reply(200, { id: 'thread-1' });

  submitMessage({ jobId: 'job-1', topic: 'passenger' }, 'They asked for a ride');

  expect(await screen.findByText('SupportThread screen')).toBeOnTheScreen();
  expect(getSentBodies('/support/threads')).toMatchObject([{ jobId: 'job-1', topic: 'passenger' }]);
});

it('retries a lost request with the same id', async () => {
  httpMock.onPost('/support/threads').networkErrorOnce().onPost('/support/threads').reply(200, { id: 'thread-1' });
  submitMessage({}, 'Hello');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByText('SupportThread screen');
  const [firstBody, secondBody] = getSentBodies('/support/threads');
  expect(secondBody).toEqual(firstBody);
});

it('keeps the text when a damage report is too late', async () => {
  httpMock.onPost('/support/threads').reply(422, buildError('damage_window_closed'));

  submitMessage({ jobId: 'job-1', topic: 'damage' }, 'A leg is broken');

  expect(await screen.findByText(/ended over 14 days ago/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('A leg is broken');
});
