import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../config/settings';

const MAPBOX_HOSTS = ['https://api.mapbox.com', 'https://*.tiles.mapbox.com'];

export function addSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const { publicUrl, mapboxToken } = settings;
  const isHttps = publicUrl.startsWith('https:');
  // Picked photos are blob: and data: addresses, which the app both shows and fetches.
  const pictures = ["'self'", 'blob:', 'data:', ...(mapboxToken ? MAPBOX_HOSTS : [])];
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // React Native's web build writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: pictures,
        // Older Safari does not count a socket to the page's own host as 'self'.
        connectSrc: [...pictures, publicUrl.replace(/^http/, 'ws')].filter(isCspSource),
        workerSrc: ["'self'", 'blob:'],
      },
    },
    // Any opener policy cuts the sign-in window off from the page that waits for it.
    crossOriginOpenerPolicy: false,
    originAgentCluster: isHttps,
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    // A Mapbox token that is restricted by URL needs to see the origin.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    // Answers depend on who asks. Pages and pictures replace this with a policy of their own.
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}

/** A content security policy cannot name an IPv6 address. */
function isCspSource(source: string): boolean {
  return !source.includes('[');
}
