export async function readFile({ file }: { uri: string; file?: Blob }): Promise<Uint8Array> {
  return new Uint8Array(await new Response(file).arrayBuffer());
}
