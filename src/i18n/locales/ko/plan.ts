import type { Translation } from '../../translation';
import type { plan as english } from '../en/plan';

export const plan: Translation<typeof english> = {};
