// What a command tells its operator, on standard error.
const { stderr } = process;

/** "1 row", "2,000 rows", or with no noun "2,000". */
export function counted(count, noun) {
  const number = count.toLocaleString('en-US');
  return noun ? `${number} ${noun}${count === 1 ? '' : 's'}` : number;
}

/** Shows `text` in place of the last progress, on a terminal only. */
export function showProgress(text) {
  if (!stderr.isTTY) return;
  stderr.clearLine(0);
  stderr.write(text);
  stderr.cursorTo(0);
}

/** Prints lines, and waits for a slow reader so that they do not pile up in memory. */
export async function say(lines) {
  if (lines.length === 0) return;
  showProgress('');
  await new Promise((resolve) => stderr.write(`${lines.join('\n')}\n`, resolve));
}

/** "Line 7: plate is empty" */
export const problemOf = ({ line, problem }) => `Line ${line}: ${problem}`;
