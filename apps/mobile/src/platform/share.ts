import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** `copied` means that the device has no share sheet and the text went to the clipboard: tell the user. */
export type ShareOutcome = 'shared' | 'copied' | 'dismissed';

export async function shareText(text: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: text });
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Opens the share sheet on a phone; a browser downloads the file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** A shared file can't go when the sheet closes, since the other app may read it later. It may hold passports. */
export function forgetSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
