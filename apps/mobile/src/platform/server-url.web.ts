/** Each web app's origin also serves the API. */
export const serverUrl: string = location.origin;
