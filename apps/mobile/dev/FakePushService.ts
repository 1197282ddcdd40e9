import type { PushPermission, PushService } from '../src/services';

/** Replaces expo-notifications, which has no remote push in Expo Go on Android or in a browser. */
export class FakePushService implements PushService {
  private permission: PushPermission = 'undetermined';
  private listener: ((data: unknown) => void) | null = null;
  private launchData: unknown;

  /** `dialogAnswer` is what the player chooses in the permission dialog. */
  constructor(
    readonly token: string,
    private readonly dialogAnswer: PushPermission = 'granted',
  ) {}

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PushPermission> {
    this.permission = this.dialogAnswer;
    return this.getPermission();
  }

  getToken(): Promise<string> {
    return Promise.resolve(this.token);
  }

  subscribeToTaps(listener: (data: unknown) => void): () => void {
    this.listener = listener;
    if (this.launchData !== undefined) listener(this.launchData);
    this.launchData = undefined;
    return () => {
      this.listener = null;
    };
  }

  /** While the app is closed, the tap is reported at its next launch. */
  tapNotification(data: unknown): void {
    if (this.listener) this.listener(data);
    else this.launchData = data;
  }
}
