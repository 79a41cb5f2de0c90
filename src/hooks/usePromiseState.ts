import { useEffect, useState } from 'react';

export interface PromiseState<T> {
  status: 'idle' | 'pending' | 'fulfilled' | 'rejected';
  value: T | null;
}

/** `promise` must keep its identity between renders. */
export function usePromiseState<T>(promise: Promise<T> | null): PromiseState<T> {
  const [settled, setSettled] = useState<PromiseState<T> & { promise: Promise<T> }>();

  useEffect(() => {
    let isCurrent = true;
    promise?.then(
      (value) => isCurrent && setSettled({ promise, status: 'fulfilled', value }),
      () => isCurrent && setSettled({ promise, status: 'rejected', value: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [promise]);

  if (settled?.promise === promise) return settled;
  return { status: promise === null ? 'idle' : 'pending', value: null };
}
