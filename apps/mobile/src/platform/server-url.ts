/** The server's origin with no trailing slash, fixed when the app is built. Empty if the build was given none. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
