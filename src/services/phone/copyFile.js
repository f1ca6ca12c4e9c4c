import { File, Paths } from 'expo-file-system';

const current = () => new File(Paths.document, 'journal-copy.json');
const draft = () => new File(Paths.document, 'journal-copy.draft.json');

/** @type {import('../../store/services.js').CopyFile} */
export const copyFile = {
  async read() {
    await finishMove();
    return current().exists ? current().text() : null;
  },

  async replace(text) {
    await finishMove();
    draft().write(text);
    await draft().move(current(), { overwrite: true });
  },
};

/** A move first deletes its target. If the app was killed just then, the finished draft is the copy. */
async function finishMove() {
  if (!current().exists && draft().exists) await draft().move(current());
}
