import { createReadStream } from 'node:fs';

export const MAX_ROW_LENGTH = 65_536;

const LINE_END = /\r\n|\n|\r/;

/**
 * A UTF-8 file's lines, a batch at a time. Memory stays bounded, because a line that is over the
 * limit is cut, to a length that is still over it.
 */
export async function* readLines(file) {
  const decoder = new TextDecoder();
  let unfinished = '';
  let endedInReturn = false;
  for await (const bytes of createReadStream(file)) {
    const text = decoder.decode(bytes, { stream: true });
    // A chunk can end between the two characters of a Windows line end.
    const fresh = endedInReturn && text.startsWith('\n') ? text.slice(1) : text;
    endedInReturn = text.endsWith('\r');
    const lines = (unfinished + fresh).split(LINE_END);
    unfinished = lines.pop().slice(0, MAX_ROW_LENGTH + 1);
    if (lines.length > 0) yield lines;
  }
  unfinished += decoder.decode();
  if (unfinished !== '') yield [unfinished];
}
