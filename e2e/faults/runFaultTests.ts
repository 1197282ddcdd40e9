// Runs the fault tests against the server bundle. An argument selects the tests that contain it.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountSuite } from './accountSuite';
import { failoverSuite, killSuite } from './crashSuites';
import { Deployment } from './Deployment';
import { networkSuite, reconnectSuite } from './networkSuites';
import { postgresSuite, redisSuite } from './outageSuites';
import { raceSuite } from './raceSuite';
import type { Suite } from './suite';
import { tableSuite } from './tableSuite';

/** They mostly wait for real timeouts, so they run at once. */
const CONCURRENT_SUITES = [
  redisSuite,
  failoverSuite,
  raceSuite,
  networkSuite,
  tableSuite,
  postgresSuite,
  accountSuite,
];
const TEST_TIMEOUT_MS = 900_000;
const LOG_LINE_COUNT = 5;
const MAX_LOG_LINE_LENGTH = 600;

const filter = process.argv[2] ?? '';
const deployments = new Set<Deployment>();
let passedCount = 0;
let failedCount = 0;

function reportFailure(title: string, error: unknown, { servers }: Deployment): void {
  failedCount += 1;
  console.log(`FAIL ${title}\n`, error);
  for (const { port, outputLines } of servers) {
    for (const line of outputLines.slice(-LOG_LINE_COUNT)) {
      console.log(`  port ${port}: ${line.slice(0, MAX_LOG_LINE_LENGTH)}`);
    }
  }
}

async function runTest(
  title: string,
  test: Suite['tests'][string],
  deployment: Deployment,
): Promise<void> {
  const startedAt = Date.now();
  try {
    await deployment.startServers();
    const timeout = sleep(TEST_TIMEOUT_MS).then(() => assert.fail('The test timed out'));
    await Promise.race([test(deployment), timeout]);
    for (const { port, crashCount } of deployment.servers) {
      assert.equal(crashCount, 0, `The server on port ${port} exited by itself`);
    }
    passedCount += 1;
    console.log(`PASS ${title} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
  } catch (error) {
    reportFailure(title, error, deployment);
  }
  deployment.closePlayers();
}

async function runSuite({ name, serverCount, tests }: Suite): Promise<void> {
  const selectedTests = Object.entries(tests)
    .map(([title, test]) => ({ title: `${name}: ${title}`, test }))
    .filter(({ title }) => title.includes(filter));
  if (selectedTests.length === 0) return;

  const deployment = await Deployment.create();
  deployments.add(deployment);
  try {
    await deployment.start(serverCount);
    for (const { title, test } of selectedTests) await runTest(title, test, deployment);
  } catch (error) {
    reportFailure(`${name}: setup`, error, deployment);
  }
  deployments.delete(deployment);
  await deployment.stop();
}

async function runSuites(): Promise<void> {
  // The kills take longest. The mass reconnect saturates the CPU, so it waits for the others.
  await Promise.all([
    runSuite(killSuite),
    Promise.all(CONCURRENT_SUITES.map(runSuite)).then(() => runSuite(reconnectSuite)),
  ]);
}

/** Leaves no service running, however the run ends. */
async function finishRun(error?: unknown): Promise<never> {
  if (error !== undefined) {
    failedCount += 1;
    console.log(error);
  }
  await Promise.allSettled([...deployments].map((deployment) => deployment.stop()));
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exit(failedCount === 0 && passedCount > 0 ? 0 : 1);
}

for (const event of ['SIGINT', 'SIGTERM', 'uncaughtException']) {
  process.once(event, (reason: unknown) => void finishRun(reason));
}
runSuites().then(() => finishRun(), finishRun);
