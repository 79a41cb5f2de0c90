import type { CurrencyCode } from '@daytile/domain/currencies';
import { fromMinorUnits, toMinorUnits } from '@daytile/domain/money';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 450;
const PROGRESS_SCALE = 1000;

/** The amount to draw in this frame while it moves from its previous value to `amount`. */
export function useCountUp(amount: string, currency: CurrencyCode, isEnabled: boolean): string {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [frame, setFrame] = useState({ amount, currency });
  const latestFrame = useRef(frame);

  useEffect(() => {
    const start = latestFrame.current;
    if (!isAnimated || (start.amount === amount && start.currency === currency)) return;
    const endUnits = toMinorUnits(amount, currency);
    const startUnits =
      start.currency === currency ? toMinorUnits(start.amount, currency) : endUnits;
    let startTimeMs: number | undefined;

    function drawFrame(timeMs: number): void {
      startTimeMs ??= timeMs;
      const progress = Math.min((timeMs - startTimeMs) / DURATION_MS, 1);
      const easedProgress = BigInt(Math.round((1 - (1 - progress) ** 3) * PROGRESS_SCALE));
      const units = startUnits + ((endUnits - startUnits) * easedProgress) / BigInt(PROGRESS_SCALE);
      latestFrame.current = { amount: fromMinorUnits(units, currency), currency };
      setFrame(latestFrame.current);
      if (progress < 1) requestId = requestAnimationFrame(drawFrame);
    }

    let requestId = requestAnimationFrame(drawFrame);
    return () => cancelAnimationFrame(requestId);
  }, [amount, currency, isAnimated]);

  return isAnimated && frame.currency === currency ? frame.amount : amount;
}
