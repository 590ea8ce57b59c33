/** Words that stay on one line. */
export default function unbroken(words) {
  return words.replace(/ /g, '\u00a0');
}
