import { useRef, useState } from 'react';

/** Runs `action` one call at a time, and exposes whether it is running and its last error. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError?: (error: unknown) => void,
) {
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true });
    try {
      await action(...parameters);
      setState({ isRunning: false });
    } catch (error) {
      setState({ isRunning: false, error });
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run, clearError: () => setState(({ isRunning }) => ({ isRunning })) };
}
