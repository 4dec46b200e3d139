import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Language } from '@river-ferry/contract/fields';
import type { AppName } from './demo.ts';
import { isLoopback, openLink } from './network.ts';

/** Also takes Playwright's own options, such as `viewport`, `permissions` and `geolocation`. */
export interface PersonOptions extends BrowserContextOptions {
  /** The device's language; English unless given. */
  language?: Language;
  /** The device's theme; light unless given. */
  theme?: 'light' | 'dark';
  /** The first page; `/` unless given. */
  path?: string;
}

/** Someone with a device of their own. */
export interface Person {
  page: Page;
  /** Airplane mode: the device knows that it has no network. */
  goOffline(): Promise<void>;
  /** The device shows a signal, but nothing reaches the server. */
  loseServer(): void;
  /** Requests pass, WebSockets don't. */
  loseWebSocket(): void;
  /** Ends any of the three. */
  goOnline(): Promise<void>;
  /** Waits until the app has saved itself, so that `page.reload()` restarts it with no network. */
  installed(): Promise<void>;
  /** Uncaught errors, breaches of the CSP and requests to outside hosts. Any that are left here fail the test. */
  faults: string[];
  leave(): Promise<void>;
}

const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };
const DEVICES: Record<AppName, BrowserContextOptions> = {
  passenger: PHONE,
  captain: { ...PHONE, permissions: ['camera'] },
  // With no fades, axe never meets a dialog that is half there.
  office: { viewport: { width: 1280, height: 800 }, reducedMotion: 'reduce' },
};

export async function openPerson(
  browser: Browser,
  app: AppName,
  origin: string,
  { language = 'en', theme = 'light', path = '/', ...device }: PersonOptions = {},
): Promise<Person> {
  const link = await openLink();
  const context = await browser.newContext({
    ...DEVICES[app],
    baseURL: origin,
    locale: language === 'ru' ? 'ru-RU' : 'en-GB',
    // Far from the Volga, so that a time shown in the device's zone instead of the pier's stands out.
    timezoneId: 'Asia/Tokyo',
    colorScheme: theme,
    proxy: { server: link.proxyUrl, bypass: '<-loopback>' },
    ...device,
  });

  const faults: string[] = [];
  const noteIfOutside = (url: string): void => {
    if (/^(http|ws)s?:/.test(url) && !isLoopback(url)) faults.push(`The ${app} app called an outside host: ${url}`);
  };
  context.on('weberror', (fault) => faults.push(`The ${app} app threw ${fault.error().stack || fault.error()}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => noteIfOutside(request.url()));
  context.on('page', (opened) => opened.on('websocket', (socket) => noteIfOutside(socket.url())));

  const page = await context.newPage();
  await page.goto(path);
  return {
    page,
    faults,
    async goOffline() {
      link.set('down');
      await context.setOffline(true);
    },
    loseServer: () => link.set('down'),
    loseWebSocket: () => link.set('no-websocket'),
    async goOnline() {
      link.set('up');
      await context.setOffline(false);
    },
    installed: () => page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined)),
    async leave() {
      await context.close();
      link.close();
    },
  };
}
