const ONE_PIECE = { display: 'inline-block' };

/** Words that stay on one line, and can still be found and copied with their ordinary spaces. */
export default function unbroken(words, key) {
  return (
    <span key={key} style={ONE_PIECE}>
      {words}
    </span>
  );
}
