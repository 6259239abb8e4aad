import { client } from '@longbed/api-client';
import MockAdapter from 'axios-mock-adapter';

import { createTestAdapters } from './adapters';

/** Answers the generated client's requests. Handlers take paths; a request without a handler gets a 404. */
export const httpMock = new MockAdapter(client.instance);

const { apiUrl } = createTestAdapters();
const mockAdapter = httpMock.adapter();
client.instance.defaults.adapter = (config) => mockAdapter({ ...config, url: config.url?.replace(apiUrl, '') });

export function buildError(code: string) {
  return { code, message: code, fields: {} };
}

/** Returns the JSON bodies sent to `path`, oldest first. */
export function getSentBodies(path: string): unknown[] {
  return httpMock.history.filter(({ url, data }) => url === path && data).map(({ data }) => JSON.parse(data));
}

afterEach(() => httpMock.reset());
