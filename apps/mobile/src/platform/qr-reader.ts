/** A phone's camera decodes QR codes by itself. */
export async function prepareQrReader(): Promise<void> {}
