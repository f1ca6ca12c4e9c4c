const DOWNLOAD_MS = 60_000;

/**
 * Unlike `file.text()`, a reader also takes the UTF-16 that some editors save.
 * @param {File} file
 * @returns {Promise<string>}
 */
const readText = (file) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });

/** @type {import('../../store/services.js').Files} */
export const browserFiles = {
  async save(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  },

  // Any type is offered, since mail programs rename attachments.
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { size: file.size, text: () => readText(file) } : null);
      };
      document.body.append(input);
      input.click();
    }),
};
