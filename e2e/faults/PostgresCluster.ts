import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { LOOPBACK_ADDRESS } from './ports';

/** `immediate` is a crash: the next start recovers from the write-ahead log. */
export type ShutdownMode = 'fast' | 'immediate';

function readOutput(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(readOutput('id', '-u', 'postgres')),
    gid: Number(readOutput('id', '-g', 'postgres')),
  };
}

/** A PostgreSQL server in a temporary directory, with fsync on. */
export class PostgresCluster {
  readonly url: string;
  private readonly binaryDirectory = readOutput('pg_config', '--bindir');
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'card-table-postgres-'));
  private readonly user = findUnprivilegedUser();
  private isRunning = false;

  constructor(private readonly port: number) {
    this.url = `postgres://postgres@${LOOPBACK_ADDRESS}:${port}/postgres`;
    if (this.user) chownSync(this.directory, this.user.uid, this.user.gid);
  }

  async create(): Promise<void> {
    await this.runProgram('initdb', '-U', 'postgres', '--auth=trust', '-E', 'UTF8', '--no-sync');
    await this.start();
  }

  async start(): Promise<void> {
    const options = `-h ${LOOPBACK_ADDRESS} -p ${this.port} -c unix_socket_directories=`;
    await this.runProgram('pg_ctl', 'start', '--log=postgres.log', '--options', options);
    this.isRunning = true;
  }

  async stop(mode: ShutdownMode): Promise<void> {
    await this.runProgram('pg_ctl', 'stop', `--mode=${mode}`);
    this.isRunning = false;
  }

  async delete(): Promise<void> {
    if (this.isRunning) await this.stop('immediate');
    rmSync(this.directory, { recursive: true, force: true });
  }

  private async runProgram(name: string, ...programArguments: string[]): Promise<void> {
    await promisify(execFile)(path.join(this.binaryDirectory, name), programArguments, {
      ...this.user,
      cwd: this.directory,
      env: { PGDATA: path.join(this.directory, 'data'), LC_ALL: 'C' },
    });
  }
}
