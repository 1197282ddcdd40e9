import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import getPort from 'get-port';
import { getLanAddress } from '../apps/server/dev/lanAddress';
import { MOBILE_DEV_DIRECTORY, ROOT_DIRECTORY, spawnExpo } from './expoCli';

const PREFERRED_METRO_PORT = 8081;
const SERVER_ENTRY_PATH = path.join(ROOT_DIRECTORY, 'apps/server/dev/main.ts');
/** Matches the line that the server's dev entry prints once it listens. */
const SERVER_ADDRESS_LINE = /^Card Table server: .*:(\d+)$/m;

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

/** When one child exits, the others stop too, and the first exit code becomes this process's. */
function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.once('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

/** Resolves to the server's port, or to null if it exits first, having printed the cause. */
function startServer(): Promise<string | null> {
  const server = spawn(process.execPath, ['--import', 'tsx', SERVER_ENTRY_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  superviseChild(server);
  server.stdout.pipe(process.stdout);
  return new Promise((resolve) => {
    server.stdout.on('data', (chunk: Buffer) => {
      const port = SERVER_ADDRESS_LINE.exec(chunk.toString())?.[1];
      if (port !== undefined) resolve(port);
    });
    void once(server, 'exit').then(() => resolve(null));
  });
}

async function startDevelopment(): Promise<void> {
  const metroPort = await getPort({ port: PREFERRED_METRO_PORT });
  const serverPort = await startServer();
  if (serverPort === null) return;

  const lanAddress = getLanAddress();
  console.log(`Phone (Expo Go):   exp://${lanAddress}:${metroPort}`);
  console.log(`Browser preview:   http://localhost:${metroPort}`);
  // Expo gets the terminal, for its QR code and its keyboard commands.
  const expo = spawnExpo(['start', '--port', String(metroPort)], {
    projectDirectory: MOBILE_DEV_DIRECTORY,
    stdio: 'inherit',
    environment: {
      EXPO_PUBLIC_SERVER_PORT: serverPort,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
  });
  superviseChild(expo);
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
void startDevelopment();
