// The public tracking page. It uses neither React nor the generated client, to stay light on a phone.
import type { SharedTracking } from '@longbed/api-client';

import { API_URL, REQUEST_TIMEOUT_MS } from '@/api/api-url';
import { defineColorVariables } from '@/theme/color-variables';

import { getElement, renderView } from './render-view';
import { buildTrackingView, EXPIRED_VIEW, UNREACHABLE_VIEW } from './tracking-view';

const POLL_INTERVAL_MS = 5_000;

// A messaging app may append punctuation to the link.
const token = /^#([0-9a-f]+)/.exec(location.hash)?.[1];
let hasLoaded = false;
let isRefreshing = false;

/** Returns null when the link is unknown, revoked or expired. */
async function fetchTracking(): Promise<SharedTracking | null> {
  if (!token) return null;
  const response = await fetch(`${API_URL}/shared-tracking`, {
    headers: { 'Tracking-Token': token },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`GET /shared-tracking returned status=${response.status}`);
  return response.json();
}

async function refreshPage(): Promise<void> {
  // One request at a time, since a late response would show the driver again after the link has ended.
  if (document.hidden || isRefreshing) return;
  isRefreshing = true;
  try {
    const tracking = await fetchTracking();
    renderView(tracking ? buildTrackingView(tracking) : EXPIRED_VIEW);
    getElement('connection-notice').hidden = true;
    hasLoaded = true;
    if (!tracking) clearInterval(pollTimer);
  } catch {
    if (hasLoaded) getElement('connection-notice').hidden = false;
    else renderView(UNREACHABLE_VIEW);
  } finally {
    isRefreshing = false;
  }
}

defineColorVariables();
const pollTimer = setInterval(refreshPage, POLL_INTERVAL_MS);
getElement('retry').addEventListener('click', refreshPage);
document.addEventListener('visibilitychange', refreshPage);
addEventListener('hashchange', () => location.reload());
void refreshPage();
