import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onAccountLeft } from '../accounts/session';

function folder(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

// On Android the receiving app may read the file long after the share sheet has closed.
onAccountLeft(() => {
  if (folder().exists) folder().delete();
});

/** Hands a file to the share sheet, from which it can be saved or sent. iOS takes its type from its name. */
export async function saveFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType: string,
): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
