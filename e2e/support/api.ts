import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { Coordinate } from '@longbed/shared';
import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';

/** About 10 km apart by road, on both the sample map and the real one. */
export const PICKUP_ADDRESS = '924 5th St NE';
export const DROPOFF_ADDRESS = '7420 12th St NW';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const PHOTO_URL = new URL('./photo.jpg', import.meta.url);

export type Role = 'customer' | 'driver' | 'ops';

export type UserOptions = { displayName?: string; email?: string; hasCard?: boolean };

/** `http` calls the API as this user. */
export type TestUser = { role: Role; token: string; user: any; http: AxiosInstance };

export type JobOptions = {
  pickup?: string;
  dropoff?: string;
  /** Merged into both stops: unit, floor, hasElevator, contactName, contactPhone. */
  stopDetails?: object;
  sizeTier?: string;
  scheduledFor?: string;
  itemDescription?: string;
  itemPhotoCount?: number;
  note?: string;
  hasLiftingHelp?: boolean;
};

export function getApiUrl(): string {
  return process.env[`E2E_API_URL_${process.env.TEST_PARALLEL_INDEX}`]!;
}

export function createHttpClient(token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({ baseURL: getApiUrl(), headers, proxy: false });
  http.interceptors.response.use(undefined, (error) => {
    error.message += `: ${error.config?.method} ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return http;
}

export function offsetNorth({ lat, lng }: Coordinate, meters: number): Coordinate {
  return { lat: lat + meters / METERS_PER_DEGREE_OF_LATITUDE, lng };
}

/** A customer has a test card unless `hasCard` is false, and a driver is approved. */
export async function createUser(role: Role, options: UserOptions = {}): Promise<TestUser> {
  const { data } = await createHttpClient().post('/dev/users', { role, hasCard: role === 'customer', ...options });
  return { role, token: data.token, user: data.user, http: createHttpClient(data.token) };
}

export async function getSignInCode(identifier: string): Promise<string> {
  return (await createHttpClient().get('/dev/sign-in-code', { params: { identifier } })).data.code;
}

export async function findStop(user: TestUser, address: string) {
  const { data } = await user.http.get('/places/suggest', { params: { q: address } });
  const { lat, lng, label } = data.items[0];
  return { lat, lng, label };
}

/** Posts a photo with `fields` to `url`, and returns the photo's id. */
export async function uploadPhoto(user: TestUser, url: string, fields: object): Promise<string> {
  const id = randomUUID();
  await user.http.postForm(url, { id, ...fields, file: createReadStream(PHOTO_URL) });
  return id;
}

export async function getJob(user: TestUser, jobId: string) {
  return (await user.http.get(`/jobs/${jobId}`)).data;
}

export async function waitForJobStatus(user: TestUser, jobId: string, expectedStatus: string) {
  await expect.poll(async () => (await getJob(user, jobId)).status).toBe(expectedStatus);
  return getJob(user, jobId);
}

/** Moves the job's deadlines, its pending offer and its driver's last ping into the past. The worker then acts. */
export async function fastForwardJob(jobId: string, seconds: number) {
  await createHttpClient().post(`/dev/jobs/${jobId}/fast-forward`, { seconds });
}

/** Quotes and confirms a job, which is then searching, or scheduled when `scheduledFor` is given. */
export async function bookJob(customer: TestUser, options: JobOptions = {}) {
  const { pickup = PICKUP_ADDRESS, dropoff = DROPOFF_ADDRESS, sizeTier = 'medium', ...otherOptions } = options;
  const { stopDetails, scheduledFor, itemPhotoCount = 0, ...jobFields } = otherOptions;
  const { data: quote } = await customer.http.post('/quotes', {
    pickup: { ...(await findStop(customer, pickup)), ...stopDetails },
    dropoff: { ...(await findStop(customer, dropoff)), ...stopDetails },
    sizeTier,
    scheduledFor,
  });
  const { data: paymentMethods } = await customer.http.get('/payment-methods');
  const itemPhotoIds = await Promise.all(
    Array.from({ length: itemPhotoCount }, () => uploadPhoto(customer, '/photos', { purpose: 'item' })),
  );
  const { data: job } = await customer.http.post('/jobs', {
    quoteId: quote.id,
    paymentMethodId: paymentMethods.items[0].id,
    itemDescription: 'Oak dresser',
    itemPhotoIds,
    ...jobFields,
  });
  return job;
}

export async function goOnline(driver: TestUser, { lat, lng }: Coordinate) {
  await driver.http.post('/driver/online', { lat, lng });
}

export async function sendPing(driver: TestUser, { lat, lng }: Coordinate, jobId?: string, heading = 0) {
  const ping = { lat, lng, heading, jobId, recordedAt: new Date().toISOString() };
  await driver.http.post('/driver/pings', { pings: [ping] });
}

async function waitForOffer(driver: TestUser) {
  const getOffer = async () => (await driver.http.get('/driver/state')).data.offer;
  await expect.poll(getOffer).not.toBeNull();
  return getOffer();
}

/** Takes the driver Online 1 km from the pickup of a searching job, and accepts its offer. */
export async function acceptJob(driver: TestUser, job) {
  const position = offsetNorth(job.pickup, 1000);
  await goOnline(driver, position);
  const offer = await waitForOffer(driver);
  await driver.http.post(`/offers/${offer.id}/respond`, { response: 'accept' });
  await sendPing(driver, position, job.id, 180);
}

async function finishStop(driver: TestUser, jobId: string, { lat, lng }: Coordinate, purpose: string, step: string) {
  const deviceTime = new Date().toISOString();
  await sendPing(driver, { lat, lng }, jobId);
  await uploadPhoto(driver, `/jobs/${jobId}/photos`, { purpose, takenAt: deviceTime, lat, lng });
  await driver.http.post(`/jobs/${jobId}/${step}`, { deviceTime, position: { lat, lng } });
}

export function startJob(driver: TestUser, job) {
  return finishStop(driver, job.id, job.pickup, 'pickup', 'start');
}

export function completeJob(driver: TestUser, job) {
  return finishStop(driver, job.id, job.dropoff, 'delivery', 'complete');
}

const JOB_STEPS = [
  { status: 'en_route_pickup', run: acceptJob },
  { status: 'loaded', run: startJob },
  { status: 'paid', run: completeJob },
] as const;

/** Books a job and takes it to `status`, with a new customer and driver unless they are given. */
export async function createJobInStatus(
  status: (typeof JOB_STEPS)[number]['status'],
  options: JobOptions & { customer?: TestUser; driver?: TestUser } = {},
) {
  const {
    customer = await createUser('customer', { displayName: 'Maya Collins' }),
    driver = await createUser('driver', { displayName: 'Dana Brooks' }),
    ...jobOptions
  } = options;
  const job = await bookJob(customer, jobOptions);
  const stepCount = JOB_STEPS.findIndex((step) => step.status === status) + 1;
  for (const step of JOB_STEPS.slice(0, stepCount)) await step.run(driver, job);
  // A driver who stayed Online would take the next job's offer.
  if (status === 'paid') await driver.http.post('/driver/offline');
  return { customer, driver, job: await waitForJobStatus(customer, job.id, status) };
}
