import type { Coordinate } from '@longbed/shared';
import type { BrowserContext, Page } from '@playwright/test';

import type { DeviceState, PermissionName } from '../../dev/preview/src/device-state';
import type { TestUser } from './api';

const PHONE_ID = 'phone-1';

export type PhoneOptions = Partial<Omit<DeviceState, 'permissions'>> & {
  /** A deep link, such as `/jobs/<id>`. */
  path?: string;
  /** Every permission is granted unless it is named here. */
  permissions?: Partial<DeviceState['permissions']>;
  /** Defaults to the user's role. */
  mode?: 'customer' | 'driver';
  /** Runs before the app loads, for routes that must catch its first requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
};

/** The app in a window of its own, and the simulated device under it. */
export class Phone {
  constructor(readonly page: Page) {}

  static async open(context: BrowserContext, user: TestUser | null, options: PhoneOptions): Promise<Phone> {
    const { path = '/', mode = user?.role === 'driver' ? 'driver' : 'customer', beforeLoad, ...device } = options;
    const permissions = {
      ...{ location: 'granted', backgroundLocation: 'granted', camera: 'granted', notifications: 'granted' },
      ...device.permissions,
    };
    const storage = {
      [`${PHONE_ID}:device`]: { state: { ...device, permissions }, version: 0 },
      ...(user && { [`${PHONE_ID}:secure:session`]: { token: user.token, user: user.user, mode } }),
    };
    await context.addInitScript(
      ([phoneId, values]) => {
        window.name = phoneId;
        // Only the first launch is seeded, so that a restart finds what the app left.
        if (location.protocol !== 'http:' || localStorage.length > 0) return;
        for (const [key, value] of Object.entries(values)) localStorage.setItem(key, JSON.stringify(value));
      },
      [PHONE_ID, storage] as const,
    );

    const page = await context.newPage();
    await beforeLoad?.(page);
    await page.goto(path);
    return new Phone(page);
  }

  getDevice(): Promise<DeviceState> {
    return this.page.evaluate(() => window.deviceStore.getState());
  }

  setDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((state) => void window.deviceStore.setState(state), changes);
  }

  moveTo({ lat, lng }: Coordinate, heading: number | null = null): Promise<void> {
    return this.setDevice({ position: { lat, lng }, heading });
  }

  async setPermission(name: PermissionName, status: DeviceState['permissions'][PermissionName]): Promise<void> {
    const { permissions } = await this.getDevice();
    await this.setDevice({ permissions: { ...permissions, [name]: status } });
  }

  /** Kills the app and launches it again. Its storage and the device's state remain. */
  async restart(): Promise<void> {
    await this.page.goto('/');
  }

  /** Returns the coordinate at which the topmost map draws a marker. */
  async getMarkerPosition(label = 'Truck marker'): Promise<Coordinate> {
    const marker = this.page.getByRole('img', { name: label }).last();
    return marker.evaluate(({ dataset }: HTMLElement) => ({ lat: Number(dataset.lat), lng: Number(dataset.lng) }));
  }
}
