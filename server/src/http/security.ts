import { refusal } from '@standmark/domain';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
const HSTS_SECONDS = 365 * 24 * 3600;
const mapCode = ['https://maps.googleapis.com', 'https://maps.gstatic.com'];
/** Tiles, styles and satellite pictures come from numbered hosts. */
const mapData = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];
/** Photos that are kept on the device. */
const local = ['blob:', 'data:'];

/** Sign-in needs no entry: Google's page opens in a window of its own. */
const contentPolicy = {
  defaultSrc: [SELF],
  scriptSrc: [SELF, ...mapCode],
  connectSrc: [SELF, ...local, ...mapData],
  imgSrc: [SELF, ...local, ...mapData],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  workerSrc: [SELF, 'blob:'],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

const setPageHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: contentPolicy },
  // Any opener policy would cut the sign-in window off from the app when it returns from Google.
  crossOriginOpenerPolicy: false,
  // Google checks the Maps key against the page's origin.
  referrerPolicy: { policy: 'strict-origin' },
  strictTransportSecurity: { maxAge: HSTS_SECONDS },
  xFrameOptions: { action: 'deny' },
});

/** All that JSON needs. A page's headers would outweigh the news in most answers to a sync. */
const jsonHeaders = {
  'content-security-policy': `default-src ${NONE};frame-ancestors ${NONE}`,
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': `max-age=${HSTS_SECONDS}; includeSubDomains`,
  'x-content-type-options': 'nosniff',
};

/** Helmet itself, since its Fastify plugin works the headers out anew for each call. */
export const addSecurityHeaders = (server: FastifyInstance) =>
  server.addHook('onSend', (request, reply, _payload, done) => {
    if (!String(reply.getHeader('content-type')).startsWith('application/json'))
      return setPageHeaders(request.raw, reply.raw, () => done());
    reply.headers(jsonHeaders);
    done();
  });

/** Refuses what did not come over TLS, to this server or to a declared proxy. */
export function requireTls(server: FastifyInstance) {
  server.addHook('onRequest', async (request) => {
    // A load balancer checks health past its own TLS.
    if (request.protocol !== 'https' && request.routeOptions.url !== '/health')
      throw refusal('tls_required');
  });
}
