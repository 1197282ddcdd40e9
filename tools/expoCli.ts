import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const MOBILE_DEV_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');

type ExpoOptions = {
  projectDirectory: string;
  stdio: StdioOptions;
  environment?: Record<string, string>;
};

/** Starts Expo's CLI in offline mode: no command of this project needs Expo's hosted services. */
export function spawnExpo(commandArguments: string[], options: ExpoOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: options.projectDirectory,
    stdio: options.stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...options.environment,
    },
  });
}

/** Runs `expo export`. Its output is shown only when it fails. */
export async function runExpoExport(projectDirectory: string, flags: string[]): Promise<void> {
  const expo = spawnExpo(['export', ...flags], {
    projectDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    // A test runner sets NODE_ENV to "test", which changes Babel's output.
    environment: { NODE_ENV: 'production' },
  });
  const outputChunks: Buffer[] = [];
  expo.stdout?.on('data', (chunk: Buffer) => outputChunks.push(chunk));
  expo.stderr?.on('data', (chunk: Buffer) => outputChunks.push(chunk));
  await once(expo, 'close');
  if (expo.exitCode !== 0) {
    const output = Buffer.concat(outputChunks).toString();
    throw new Error(`expo export failed in ${projectDirectory}:\n${output}`);
  }
}
