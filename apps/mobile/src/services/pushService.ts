/** `denied` means that only the system settings can still grant the permission. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system's dialog. */
  requestPermission: () => Promise<PushPermission>;
  /** Needs the permission and a connection. */
  getToken: () => Promise<string>;
  /**
   * Reports the `data` of each notification that the player taps, once, including the one that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}
