import type { Settings } from '../settings.ts';

type Headers = Record<string, string>;

const DATA_ROUTE = /^\/api\/(?!docs)/;

function pagePolicy({ mode, publicUrl, mapStyleUrl, mapOrigins = [] }: Settings): string {
  const map = [new URL(mapStyleUrl, publicUrl).origin, ...mapOrigins].join(' ');
  // The demo's page frames the apps under whatever name the visitor used, and its bank returns to the public one.
  const [frames, forms] = mode === 'demo' ? ['*', `'self' ${publicUrl}`] : ["'none'", "'self'"];
  return [
    "default-src 'self'",
    // SQLite and the scanner are WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    // React Native's web styles and the back office's are written into the page as it runs.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: blob: ${map}`,
    `connect-src 'self' data: blob: ${map}`,
    "font-src 'self' data:",
    "media-src 'self' data: blob:",
    "worker-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    `form-action ${forms}`,
    `frame-src ${frames}`,
    `frame-ancestors ${frames}`,
  ].join('; ');
}

/** Gives a route's headers. Data gets few, since a phone on a bad link pays for them with every request. */
export function securityHeaders(settings: Settings): (route: string | undefined) => Headers {
  const common = {
    'x-content-type-options': 'nosniff',
    ...(settings.publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  const data = { ...common, 'content-security-policy': "default-src 'none'; frame-ancestors 'none'" };
  // A tile server may want to know the site, but never the screen.
  const page = { ...common, 'content-security-policy': pagePolicy(settings), 'referrer-policy': 'strict-origin' };
  return (route = '') => (DATA_ROUTE.test(route) ? data : page);
}
