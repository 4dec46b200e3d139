import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

/** Hands a link to the system, which picks the app: a bank, the dialler, the browser. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** Shows a web page over the app, such as a card form. */
export async function openPage(url: string): Promise<void> {
  // Android can't close a tab. One in the app's own task goes by itself when a link leads back to the app.
  await openBrowserAsync(url, { createTask: false });
}

export function closePage(): void {
  // It fails when no page is open.
  if (Platform.OS === 'ios') dismissBrowser().catch(() => undefined);
}

/** Shows a point in the phone's own maps app. */
export function openInMaps({ lat, lon }: { lat: number; lon: number }, label: string): Promise<void> {
  const name = encodeURIComponent(label);
  return openLink(Platform.OS === 'ios' ? `maps:?ll=${lat},${lon}&q=${name}` : `geo:0,0?q=${lat},${lon}(${name})`);
}
