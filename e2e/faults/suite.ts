import type { Deployment } from './Deployment';

/** Its tests run in order on one deployment, whose servers are all running when a test starts. */
export interface Suite {
  name: string;
  serverCount: number;
  tests: Record<string, (deployment: Deployment) => Promise<void>>;
}
