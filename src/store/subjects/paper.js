/** @param {import('../createStore.js').Tools} tools */
export const paperActions = ({ services: { files, logError } }) => ({
  /**
   * @param {{ name: string, html: string }} page
   * @returns {Promise<boolean>} false if it could not be made
   */
  printPage: ({ name, html }) =>
    files.print(name, html).then(
      () => true,
      (error) => (logError(error), false),
    ),
});
