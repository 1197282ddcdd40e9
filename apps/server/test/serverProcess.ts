import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { TestServerOptions } from './testServer';

export type ServerProcessOptions = Omit<TestServerOptions, 'services'>;

export interface ServerProcess {
  url: string;
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

/** Starts a test server in a child process. This module loads no server code itself. */
export async function startServerProcess(
  options: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const entryPath = path.join(__dirname, 'serverMain.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, JSON.stringify(options)], {
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const url = await new Promise<string>((resolve, reject) => {
    if (!child.stdout) throw new Error('The server process has no stdout');
    const lines = createInterface({ input: child.stdout });
    lines.once('line', (firstLine) => {
      resolve(firstLine);
      lines.on('line', (logLine) => process.stderr.write(`${logLine}\n`));
    });
    void exit.then((exitCode) =>
      reject(new Error(`The server process exited with code ${String(exitCode)}`)),
    );
  });
  return {
    url,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
