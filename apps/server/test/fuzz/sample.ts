import type { ManualClock } from '../ManualClock';
import type { TestClient } from '../TestClient';

export interface FuzzServer {
  url: string;
  clock: ManualClock;
}

/** A request that its route accepts in the current state of the server. */
export interface Sample {
  /** Absent on a public route. */
  caller?: TestClient;
  /** The values of the route's path parameters, in order. */
  params?: string[];
  query?: Record<string, string>;
  body?: object;
  /** The fields of an HTML form, in place of `body`. */
  form?: Record<string, string>;
  /** The route refuses with an HTML page, which has no error code. */
  isPage?: boolean;
  /** For a route that the test server cannot make succeed. */
  expectedStatus?: number;
}

export type CreateSample = (server: FuzzServer) => Promise<Sample>;

/** Keyed by `METHOD /pattern`. */
export type Samples = Record<string, CreateSample>;
