import type { HttpBindings } from '@hono/node-server';

/** The hono environment of every route. `userId` is set behind `requireSession`. */
export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { userId: string };
}
