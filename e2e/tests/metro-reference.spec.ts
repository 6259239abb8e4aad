import { execa } from 'execa';

import { PYTHON_PATH } from '@longbed/stack';

import { expect, getApiUrl, test } from '../support';

test('address search and routing meet the targets of the reference cases', async () => {
  const checkerPath = process.env.METRO_CHECKER;
  test.skip(!checkerPath, 'METRO_CHECKER names no script with reference cases for METRO_EXTRACT');

  const { exitCode, all } = await execa(PYTHON_PATH, [checkerPath!, '--api-url', getApiUrl()], {
    all: true,
    reject: false,
  });

  console.log(all);
  expect(exitCode).toBe(0);
});
