import type { HostLook } from './host.ts';

export function dressHost({ choice, ground, language }: HostLook): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  page.style.backgroundColor = ground;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', ground);
}

export function keepAppOnDevice(): void {
  if (__DEV__ || !isSecureContext) return;
  // Registering fails with no network, and is tried again at the next start.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  // Asks the browser not to evict saved tickets and unsent actions when the disk runs low.
  void navigator.storage?.persist?.();
}
