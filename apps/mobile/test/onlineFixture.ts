import type { CreateTableRequest, Profile } from '@card-table/protocol';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createEmail, signInWithEmail } from '../../server/test/accounts';
import { startServerProcess, type ServerProcess } from '../../server/test/serverProcess';
import { createRandomValue, TestClient } from '../../server/test/TestClient';
import { DEVICE_ID_KEY } from '../src/api/guestSession';
import { accountState } from '../src/state';
import { renderApp, type RenderedApp } from './renderApp';
import { createMemoryStorage } from './testServices';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** A real server and database for one test file, and the other devices at the table. */
export class OnlineFixture {
  private server: ServerProcess | null = null;

  constructor(variables?: Record<string, string>) {
    beforeAll(async () => {
      this.server = await startServerProcess({ variables });
    });
    beforeEach(() => {
      // The server's events arrive at any time, so they cannot be wrapped in act().
      Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    });
    afterAll(() => this.server?.stop());
  }

  get url(): string {
    if (this.server === null) throw new Error('The server starts in beforeAll');
    return this.server.url;
  }

  /** Launches a fresh install of the app. */
  launchApp(initialUrl: string): Promise<RenderedApp> {
    return renderApp({ serverUrl: this.url, initialUrl });
  }

  /** Launches an install whose device is signed in to a new account. `client` shares its session. */
  async launchSignedInApp(
    initialUrl: string,
    profile: Partial<Profile> = { displayName: 'Camille' },
  ): Promise<{ app: RenderedApp; client: TestClient; email: string }> {
    const [email, deviceId] = [createEmail(), createRandomValue()];
    const client = await signInWithEmail(await TestClient.signIn(this, profile), email, deviceId);
    const secureStorage = createMemoryStorage();
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
    const app = await renderApp({ serverUrl: this.url, initialUrl, secureStorage });
    await waitFor(() => {
      expect(accountState.account?.email).toBe(email);
    });
    return { app, client, email };
  }

  /** Opens a table on Luca's device. */
  async hostTable(request: CreateTableRequest): Promise<{ host: TestClient; code: string }> {
    const host = await TestClient.signIn(this, { displayName: 'Luca' });
    return { host, code: await host.createTable(request) };
  }

  /** Signs in with the app's device id, to read and play the app's seat from outside. */
  async shareSeat(app: RenderedApp, tableId: string): Promise<TestClient> {
    const deviceId = await app.services.secureStorage.getItem(DEVICE_ID_KEY);
    if (deviceId === null) throw new Error('The app has not opened a session');
    const client = await TestClient.signIn(this, { deviceId });
    client.tableId = tableId;
    return client;
  }

  /** Joins a table on Ines's device. */
  async joinTable(code: string): Promise<TestClient> {
    const guest = await TestClient.signIn(this, { displayName: 'Ines' });
    await guest.join(code);
    return guest;
  }
}
