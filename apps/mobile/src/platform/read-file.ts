import { File } from 'expo-file-system';

/** The content of a file that a picker gave. */
export function readFile({ uri }: { uri: string; file?: Blob }): Promise<Uint8Array> {
  return new File(uri).bytes();
}
