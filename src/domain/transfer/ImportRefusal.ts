export const INVALID_FILE_MESSAGE = 'This file is not a valid practice export';

/** Thrown for a file that cannot be imported. `reason` is shown under `INVALID_FILE_MESSAGE`. */
export class ImportRefusal extends Error {
  readonly reason: string;

  constructor(reason: string) {
    super(`import refused: ${reason}`);
    this.name = 'ImportRefusal';
    this.reason = reason;
  }
}

const MAX_QUOTED_LENGTH = 40;

/** Quotes text from the file for a message, shortened so that the message stays readable. */
export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
