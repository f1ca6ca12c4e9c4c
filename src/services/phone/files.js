import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** @type {import('../../store/services.js').Files} */
export const phoneFiles = {
  async save(name, text) {
    // The receiving app may read the file after the sheet has closed, so it stays until the next.
    const folder = new Directory(Paths.cache, 'backup');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Any type is offered, since mail programs rename attachments.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return { size: copy.size, text: () => copy.text().finally(() => copy.delete()) };
  },
};
