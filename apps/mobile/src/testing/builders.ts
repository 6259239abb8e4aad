import type { JobDriver, JobResponse, PhotoResponse, Stop, UserResponse } from '@longbed/api-client';

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-1',
    email: 'sam@example.com',
    phone: null,
    displayName: 'Sam Rivera',
    roles: ['customer'],
    createdAt: '2027-01-02T15:00:00Z',
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    lat: 38.9022,
    lng: -76.9996,
    label: '924 5th St NE',
    street: '5th St NE',
    neighborhood: 'Near Northeast',
    placeId: null,
    unit: null,
    floor: null,
    hasElevator: false,
    contactName: null,
    contactPhone: null,
    ...overrides,
  };
}

export function buildJobDriver(overrides: Partial<JobDriver> = {}): JobDriver {
  return {
    firstName: 'Dana',
    truck: 'Ford F-150',
    plate: 'GH 4821',
    ratingAverage: 4.9,
    ratingCount: 32,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<PhotoResponse> = {}): PhotoResponse {
  return {
    id: 'photo-1',
    purpose: 'pickup',
    url: 'http://api.test/photos/photo-1',
    takenAt: '2027-01-16T14:48:00-05:00',
    ...overrides,
  };
}

export function buildJob(overrides: Partial<JobResponse> = {}): JobResponse {
  return {
    id: 'job-1',
    version: 1,
    status: 'searching',
    paymentStatus: 'authorized',
    viewerRole: 'customer',
    itemDescription: 'Three-seat couch',
    sizeTier: 'large',
    note: null,
    hasLiftingHelp: false,
    pickup: buildStop(),
    dropoff: buildStop({
      lat: 38.9805,
      lng: -77.0282,
      label: '7420 12th St NW',
      street: '12th St NW',
      neighborhood: 'Shepherd Park',
    }),
    distanceKm: 10.2,
    durationMin: 22,
    polyline: 'wamlFn}}tMkhNvqD',
    photos: [],
    fareCents: 7600,
    tipCents: 0,
    chargeCents: null,
    refundedCents: 0,
    writtenOffCents: 0,
    driverShareCents: 6460,
    cancellationFeeCents: 0,
    customerFirstName: 'Sam',
    driver: null,
    driverPosition: null,
    eta: null,
    hasDriverArrived: false,
    scheduledFor: null,
    createdAt: '2027-01-16T14:31:00-05:00',
    assignedAt: null,
    loadedAt: null,
    deliveredAt: null,
    cancelledAt: null,
    cancellationCause: null,
    deadlineAt: null,
    driverReplaceableAt: null,
    cannotPickUpAvailableAt: null,
    ...overrides,
  };
}
