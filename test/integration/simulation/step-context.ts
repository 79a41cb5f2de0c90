import type { Ledger } from '@/api/types';

import type { TestDevice } from '../../fakes/test-device';
import type { SimulatedDevice } from './simulated-device';
import type { World } from './world';

export interface StepContext {
  world: World;
  device: SimulatedDevice;
  app: TestDevice;
  ledger: Ledger;
  rowChoice: number;
  variant: number;
}

export type ActionHandler = (context: StepContext) => Promise<void> | void;

/** Ends a step that has nothing to act on. */
export class NoCandidateError extends Error {}

export function choose<T>(candidates: readonly T[], choice: number): T {
  const candidate = candidates[choice % candidates.length];
  if (candidate === undefined) throw new NoCandidateError('candidates is empty');
  return candidate;
}

/** A unique whole number, valid as a text and as an amount. */
export function createMarker(world: World): string {
  world.markerCount += 1;
  return String(1000 + world.markerCount);
}
