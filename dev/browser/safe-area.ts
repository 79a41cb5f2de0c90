import type { EdgeInsets } from 'react-native-safe-area-context';

/** Overrides the padding of each element that measures `env(safe-area-inset-*)`. */
export function simulateSafeArea({
  top = 0,
  right = 0,
  bottom = 0,
  left = 0,
}: Partial<EdgeInsets>): void {
  const style = document.createElement('style');
  style.textContent = `[style*="safe-area-inset"] { padding: ${top}px ${right}px ${bottom}px ${left}px !important; }`;
  document.head.append(style);
}
