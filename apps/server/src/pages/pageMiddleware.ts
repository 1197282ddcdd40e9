import type { MiddlewareHandler } from 'hono';
import { every } from 'hono/combine';
import { secureHeaders } from 'hono/secure-headers';
import { detectLanguage } from './pageLocale';

const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    fontSrc: ["'self'"],
  },
});

const setVaryHeader: MiddlewareHandler = async (context, next) => {
  context.header('Vary', 'Accept-Language', { append: true });
  await next();
};

/** Precedes the handler of every web page. */
export const pageMiddleware = every(setSecurityHeaders, setVaryHeader, detectLanguage);
