import { MIME_TYPES } from '../mimeTypes.js';

const DOWNLOAD_MS = 60_000;
const PRINT_FRAME = 'printed';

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
  async save(name, text, type) {
    const href = URL.createObjectURL(new Blob([text], { type: MIME_TYPES[type] }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  },

  // expo-print would print the app's own window.
  async print(_, srcdoc) {
    document.getElementById(PRINT_FRAME)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME,
      srcdoc,
      inert: true,
    });
    // Some browsers print nothing of a frame that is not displayed.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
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
