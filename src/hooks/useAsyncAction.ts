import { useRef, useState } from 'react';
import { useErrorMessage } from './useErrorMessage';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects, and ignores a call while another is pending. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  /** The user's text for the last failure. */
  error: string | null;
  clearError: () => void;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const getErrorMessage = useErrorMessage();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      setError(getErrorMessage(cause));
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
