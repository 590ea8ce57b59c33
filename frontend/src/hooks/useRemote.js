import { useEffect, useState } from 'react';
import { bugFound, ExpectedError } from '../services/errors';

/** `{ data, error, retry }` from a stable `load` function. With no function, nothing loads. */
export function useRemote(load) {
  const [result, setResult] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const settle = (outcome) => isCurrent && setResult({ ...outcome, load, tries });
    load?.().then(
      (data) => settle({ data }),
      (error) => (error instanceof ExpectedError ? settle({ error }) : bugFound.emit(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, tries]);

  const isCurrent = result.load === load && result.tries === tries;
  return { ...(isCurrent && result), retry: () => setTries(tries + 1) };
}
