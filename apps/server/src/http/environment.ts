import type { HttpBindings } from '@hono/node-server';
import type { Session } from '../auth/sessionRepository';

/** The hono environment of every route. The variables are set behind `requireSession`. */
export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { userId: string; session: Session };
}
