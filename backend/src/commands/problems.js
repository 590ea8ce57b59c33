const MAX_SHOWN_LENGTH = 40;

/** The command cannot do its job at all. The message says what to change. */
export class CommandError extends Error {
  code = 'COMMAND_REFUSED';
}

/** A cell's text for a message: short, in quotes, and unable to steer a terminal. */
export function shown(text) {
  const start = text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;
  return `"${start.replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '?')}"`;
}

/** Why one cell cannot be read. It is returned and not thrown, as a file may have a million. */
export class CellProblem {
  constructor(cause) {
    this.cause = cause;
  }

  describe(column, text) {
    return text.trim() === '' ? `${column} is empty` : `${column} ${shown(text)}: ${this.cause}`;
  }
}
