import type { CreateTableRequest } from '@card-table/protocol';
import { screen, userEvent } from '@testing-library/react-native';

import { startServerProcess, type ServerProcess } from '../../server/test/serverProcess';
import { TestClient } from '../../server/test/TestClient';
import { DEVICE_ID_KEY } from '../src/api/guestSession';
import { renderApp, type RenderedApp } from './renderApp';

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
