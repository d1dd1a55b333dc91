/** A refusal that the user can act on. `message` is for logs; `userMessage` is displayed. */
export class UserError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'UserError';
  }
}

/** Returns the text to display after `error` made a local write fail. */
export function getWriteErrorMessage(error: unknown): string {
  return error instanceof UserError
    ? error.userMessage
    : 'That change wasn’t saved. Everything else is safe. Check your phone’s free space and try again.';
}
