import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onAccountLeft } from './session';

function folder(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

// On Android the receiving app may read the file long after the share sheet has closed.
onAccountLeft(() => {
  if (folder().exists) folder().delete();
});

/** Hands a JSON file to the share sheet, from which it can be saved or sent. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
