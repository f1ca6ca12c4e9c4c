import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { MIME_TYPES } from '../mimeTypes.js';

const UTIS = {
  json: 'public.json',
  csv: 'public.comma-separated-values-text',
  pdf: 'com.adobe.pdf',
};

/** A4 in points. iOS takes its margins from here, and Android from the page's own style. */
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/**
 * The receiving app may read the file after the sheet has closed, so it stays until the next.
 * @param {string} name
 * @param {keyof typeof UTIS} type
 * @param {(file: File) => unknown} fill
 */
async function share(name, type, fill) {
  const folder = new Directory(Paths.cache, 'backup');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  await fill(file);
  await shareAsync(file.uri, { mimeType: MIME_TYPES[type], UTI: UTIS[type] });
}

/** @type {import('../../store/services.js').Files} */
export const phoneFiles = {
  save: (name, text, type) => share(name, type, (file) => file.write(text)),

  async print(name, html) {
    const { uri } = await printToFileAsync({ html, ...PAGE });
    await share(name, 'pdf', (file) => new File(uri).move(file));
  },

  async pick() {
    // Any type is offered, since mail programs rename attachments.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return { size: copy.size, text: () => copy.text().finally(() => copy.delete()) };
  },
};
