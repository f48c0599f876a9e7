import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

const SELF = ["'self'"];
const NONE = ["'none'"];

export const setSecurityHeaders: RequestHandler[] = [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: NONE,
        scriptSrc: SELF,
        styleSrc: SELF,
        fontSrc: SELF,
        imgSrc: SELF,
        mediaSrc: SELF,
        connectSrc: SELF,
        formAction: SELF,
        baseUri: NONE,
        frameAncestors: NONE,
      },
    },
    referrerPolicy: { policy: 'no-referrer' },
    xFrameOptions: { action: 'deny' },
  }),
  (_request, response, next) => {
    response.set({ 'X-Robots-Tag': 'noindex, nofollow', 'Cache-Control': 'no-store' });
    next();
  },
];

/** Logs the route's pattern and never the URL, which can hold a link token or a signature. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('close', () => {
      const status = response.headersSent ? response.statusCode : null;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method: request.method, route: request.route?.path, status, durationMs }, 'Request finished');
    });
    next();
  };
}
