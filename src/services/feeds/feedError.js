/** `code` is 'network', 'timeout', 'httpStatus', 'tooLarge' or 'invalid'. */
export class FeedError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'FeedError';
    this.code = code;
  }
}
