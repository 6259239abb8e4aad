/** A build without VITE_API_URL is served by the API itself. */
export const API_URL: string = import.meta.env.VITE_API_URL ?? location.origin;
export const REQUEST_TIMEOUT_MS = 10_000;
