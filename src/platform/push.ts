export type PushToken = { token: string; platform: 'ios' | 'android' };

export type PushAdapter = {
  /** Requires the notifications permission. Null when the system issues no token. */
  getToken: () => Promise<PushToken | null>;
  /**
   * Calls `listener` with the data of each tapped push, including the one that started the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
};
