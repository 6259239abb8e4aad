import { NO_STOP_DETAILS } from './draft-stop';
import { stopDetailsSchema, toStopDetailsValues } from './stop-details-form';

function parseValues(values: object) {
  return stopDetailsSchema.safeParse({ ...toStopDetailsValues(NO_STOP_DETAILS), ...values });
}

it('reads blank fields as no details', () => {
  expect(parseValues({ unit: '  ' }).data).toEqual(NO_STOP_DETAILS);
});

it('keeps floor 0, the basement, through an edit', () => {
  expect(parseValues(toStopDetailsValues({ ...NO_STOP_DETAILS, floor: 0 })).data?.floor).toBe(0);
});

it.each(['-1', '2.5', '151', 'top'])('refuses floor %s', (floor) => {
  expect(parseValues({ floor }).error?.issues[0]?.message).toBe('Enter a floor, like 3.');
});

it.each(['(202) 555-0177', '+1 202.555.0177', '2025550177'])('accepts phone number %s', (contactPhone) => {
  expect(parseValues({ contactPhone }).success).toBe(true);
});

it.each(['555-0177', '+44 20 7946 0958'])('refuses phone number %s', (contactPhone) => {
  expect(parseValues({ contactPhone }).error?.issues[0]?.message).toBe('Enter a 10-digit US phone number.');
});
