import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { waitUntil } from './waitUntil';

interface ServiceOptions {
  command: string;
  commandArguments: string[];
  variables: NodeJS.ProcessEnv;
  /** Text in the output that shows the service to be listening. */
  readyText: string;
}

/** A child process that can be killed and started again on the same port. */
export class ServiceProcess {
  readonly outputLines: string[] = [];
  /** Counts the exits after startup that `kill` did not cause. */
  crashCount = 0;
  private child: ChildProcess | null = null;

  constructor(
    readonly port: number,
    private readonly options: ServiceOptions,
  ) {}

  /** Does nothing if the process is running. */
  async start(): Promise<void> {
    if (this.child) return;
    const { command, commandArguments, variables, readyText } = this.options;
    const child = spawn(command, commandArguments, { env: variables, cwd: tmpdir() });
    await once(child, 'spawn');
    this.child = child;
    let isReady = false;
    child.once('close', () => {
      if (this.child !== child) return;
      this.child = null;
      if (isReady) this.crashCount += 1;
    });

    const firstLineIndex = this.outputLines.length;
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => this.outputLines.push(line));
    }
    await waitUntil(`${command} listens on port ${this.port}`, () => {
      const output = this.outputLines.slice(firstLineIndex).join('\n');
      if (this.child !== child) throw new Error(`${command} exited at startup:\n${output}`);
      return output.includes(readyText);
    });
    isReady = true;
  }

  /** Sends SIGKILL. */
  async kill(): Promise<void> {
    const { child } = this;
    if (!child) return;
    this.child = null;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }
}
