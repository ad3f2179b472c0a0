/** A missing prerequisite. The message says what to do, so it is shown without a stack trace. */
export class SetupError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'SetupError';
    this.stack = message;
  }
}
