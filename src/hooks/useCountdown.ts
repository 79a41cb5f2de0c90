import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 1000;

interface Countdown {
  remainingSec: number;
  start: (durationSec: number) => void;
}

/** Reads the clock on each tick, so time spent in the background counts. */
export function useCountdown(): Countdown {
  const { clock } = useServices();
  const [{ nowMs, endMs }, setTimes] = useState({ nowMs: 0, endMs: 0 });

  useEffect(() => {
    if (nowMs >= endMs) return undefined;
    const timer = setTimeout(
      () => setTimes({ nowMs: clock.getNow().getTime(), endMs }),
      TICK_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [clock, nowMs, endMs]);

  function start(durationSec: number): void {
    const startMs = clock.getNow().getTime();
    setTimes({ nowMs: startMs, endMs: startMs + durationSec * 1000 });
  }

  return { remainingSec: Math.max(0, Math.ceil((endMs - nowMs) / 1000)), start };
}
