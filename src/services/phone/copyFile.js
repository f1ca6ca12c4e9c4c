import { File, Paths } from 'expo-file-system';

/**
 * @param {string} name
 * @returns {import('../../store/services.js').CopyFile}
 */
export function copyFileNamed(name) {
  const current = () => new File(Paths.document, `${name}.json`);
  const draft = () => new File(Paths.document, `${name}.draft.json`);

  /** A move first deletes its target. If the app was killed just then, the finished draft is the copy. */
  async function finishMove() {
    if (!current().exists && draft().exists) await draft().move(current());
  }

  return {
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
}
