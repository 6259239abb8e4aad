import { PHONE_WINDOW_NAME } from './device-state';

// The end-to-end tests serve one export to many APIs, and name each in a meta tag.
const metaApiUrl = document.querySelector<HTMLMetaElement>('meta[name="api-url"]')?.content;
export const API_URL = metaApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';

export const PHONE_NUMBER = Number(new URLSearchParams(location.search).get('phone') ?? 1);

/** Names the phone's window and prefixes its storage, so that each tab's phone has its own state. */
export const PHONE_ID = window.name.startsWith(PHONE_WINDOW_NAME)
  ? window.name
  : `${PHONE_WINDOW_NAME}-${PHONE_NUMBER}`;
