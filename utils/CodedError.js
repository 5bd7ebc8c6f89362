/** An error whose `code` lets the caller choose a message for the lifter. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}
