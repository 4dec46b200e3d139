/** A plain reload would get the old app from the service worker's cache. The new one registers a worker of its own. */
export async function offerUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  location.reload();
}
