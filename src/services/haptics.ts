export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}
