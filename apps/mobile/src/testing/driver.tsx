import type { DriverState, JobResponse, OfferResponse } from '@longbed/api-client';
import { act } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { DriverRuntime } from '@/features/driver/components/driver-runtime';
import { QueueRunner } from '@/features/offline-queue/components/queue-runner';

import { createTestAdapters, type TestAdapters } from './adapters';
import { buildJob, buildPhoto, buildUser } from './builders';
import { httpMock } from './http';
import { buildEarnings } from './payments';
import { renderScreen } from './render';

export const DRIVER = buildUser({ id: 'driver-1', displayName: 'Dana Brooks', roles: ['customer', 'driver'] });

const CONFIG = {
  driverSharePercent: 85,
  cancellationFeeCents: 1000,
  maxPhotoCount: 4,
  arrivalRadiusM: 300,
  onlinePingIntervalS: 10,
  jobPingIntervalS: 3,
  pickupWaitS: 600,
};

export function buildDriverJob(overrides: Partial<JobResponse> = {}): JobResponse {
  return buildJob({ viewerRole: 'driver', status: 'en_route_pickup', ...overrides });
}

export function buildOffer(overrides: Partial<OfferResponse> = {}): OfferResponse {
  const area = { radiusM: 300, floor: null, hasElevator: false };
  return {
    id: 'offer-1',
    jobId: 'job-1',
    sentAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 30_000).toISOString(),
    payCents: 6460,
    pickup: { ...area, lat: 38.902, lng: -77, street: '5th St NE', neighborhood: 'Near Northeast' },
    dropoff: { ...area, lat: 38.98, lng: -77.028, street: '12th St NW', neighborhood: 'Shepherd Park', floor: 3 },
    pickupDistanceKm: 3.5,
    distanceKm: 10.2,
    durationMin: 22,
    polyline: 'wamlFn}}tMkhNvqD',
    itemDescription: 'Three-seat couch',
    sizeTier: 'large',
    hasLiftingHelp: true,
    photos: [],
    scheduledFor: null,
    ...overrides,
  };
}

/** Answers a driver's requests from the returned object, which the requests and the test both change. */
export function mockDriverServer(initialState: Partial<DriverState> = {}) {
  const server = {
    isOnline: Boolean(initialState.job ?? initialState.offer),
    otherSession: null,
    offer: null,
    job: null,
    unreadMessageCount: 0,
    ...initialState,
    isReachable: true,
  };

  function whenReachable(respond: (config: { data?: any }) => [number, unknown?]) {
    return (config: { data?: any }) =>
      server.isReachable
        ? respond(config)
        : Promise.reject(Object.assign(new Error('Network Error'), { isAxiosError: true, config }));
  }

  function replyWithState(change: Partial<DriverState> = {}) {
    return whenReachable(() => {
      const { job } = Object.assign(server, change);
      return [200, { ...server, job: job && ['en_route_pickup', 'loaded'].includes(job.status) ? job : null }];
    });
  }

  function changeJob(change: Partial<JobResponse>) {
    return (server.job = { ...server.job!, ...change, version: server.job!.version + 1 });
  }

  function replyToStep(status: JobResponse['status']) {
    return whenReachable(() => [200, { outcome: 'applied', job: changeJob({ status }), supportThreadId: null }]);
  }

  httpMock.onGet('/config').reply(whenReachable(() => [200, CONFIG]));
  httpMock.onGet('/driver/earnings').reply(200, buildEarnings());
  httpMock.onGet('/driver/state').reply(replyWithState());
  httpMock.onPost('/driver/pings').reply(replyWithState());
  httpMock.onPost('/driver/online').reply(replyWithState({ isOnline: true, otherSession: null }));
  httpMock.onPost('/driver/offline').reply(replyWithState({ isOnline: false }));
  httpMock.onGet('/jobs/job-1').reply(whenReachable(() => (server.job ? [200, server.job] : [404])));
  httpMock.onPost('/jobs/job-1/start').reply(replyToStep('loaded'));
  httpMock.onPost('/jobs/job-1/complete').reply(replyToStep('delivered'));
  httpMock.onPost('/jobs/job-1/photos').reply(
    whenReachable(({ data }) => {
      const photo = buildPhoto({ id: data.get('id'), purpose: data.get('purpose') });
      changeJob({ photos: [...server.job!.photos, photo] });
      return [200, photo];
    }),
  );
  return server;
}

/** Returns the adapters of the same phone after the app was killed: only what it stored remains. */
export function restartAdapters(adapters: TestAdapters): TestAdapters {
  return { ...adapters };
}

/** Renders `Screen` for a driver, with the root mounts that a driver's screens rely on. */
export async function renderDriverScreen(Screen: ComponentType<any>, adapters = createTestAdapters()) {
  const result = renderScreen(
    (props) => (
      <>
        <Screen {...props} />
        <QueueRunner />
        <DriverRuntime />
      </>
    ),
    {
      adapters,
      user: DRIVER,
      params: { jobId: 'job-1' },
      routes: ['ActiveJob', 'ApplyToDrive', 'NewSupportThread', 'SupportThread'],
    },
  );
  await act(async () => {});
  return result;
}
