/** A request that is turned down. Its message is sent to the client. */
export class Refusal extends Error {
  /**
   * @param {number} statusCode
   * @param {string} message
   * @param {Record<string, string>} [headers]
   */
  constructor(statusCode, message, headers = {}) {
    super(message);
    this.statusCode = statusCode;
    this.headers = headers;
  }
}
