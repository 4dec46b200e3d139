/** Points the decoder that expo-camera uses on the web at our own copy, which also works with no network. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
}

function locateFile(name: string): string {
  return `/vendor/${name}`;
}
