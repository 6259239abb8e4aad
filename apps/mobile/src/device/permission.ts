/** `undetermined`: a request shows the system prompt. `denied`: only the Settings app can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export type Permission = {
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. A refusal resolves to `denied`. */
  request: () => Promise<PermissionStatus>;
};
