import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';

/**
 * Starts the requests of one event loop iteration together, once all have been read. Each stage of
 * their handlers then runs for the whole batch while its code is in the CPU's caches, instead of
 * alternating with socket reads. A lone request waits only for the end of its own iteration.
 */
export function batchRequests(handleRequest: RequestListener): RequestListener {
  const batch: [IncomingMessage, ServerResponse][] = [];

  function startBatch(): void {
    for (const [request, response] of batch.splice(0)) handleRequest(request, response);
  }

  return (request, response) => {
    if (batch.length === 0) setImmediate(startBatch);
    batch.push([request, response]);
  };
}
