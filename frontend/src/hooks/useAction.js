import { useRef, useState } from 'react';

/** An async action with its `busy` and `error` state. A second tap while it runs does nothing. */
export function useAction(action) {
  const isRunning = useRef(false);
  const [state, setState] = useState({ busy: false, error: null, isDone: false });

  async function run(...input) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, error: null, isDone: false });
    try {
      await action(...input);
      setState({ busy: false, error: null, isDone: true });
    } catch (error) {
      setState({ busy: false, error, isDone: false });
    }
    isRunning.current = false;
  }

  return { ...state, run };
}
