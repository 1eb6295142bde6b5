/** An error whose message is written for the user and is shown unchanged. */
export class UserError extends Error {}

/** A write to the database or the file store failed for lack of disk space. */
export class StorageFullError extends UserError {
  constructor() {
    super('This device is out of storage. Free up some space and try again.');
  }
}

/** Saving would exceed the plan's Thing limit. Nothing was written. */
export class ThingLimitError extends UserError {
  constructor(
    readonly thingLimit: number,
    /** How many more Things the plan has room for. */
    readonly availableCount: number,
  ) {
    super(`The Free plan holds up to ${thingLimit} Things.`);
  }
}

/** A record broke a rule. `field` names the form field that shows the message. */
export class ValidationError extends UserError {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserError
    ? error.message
    : 'Something went wrong. Please try again.';
}
