import type { Translation } from '../../translation';
import type { sync as english } from '../en/sync';

export const sync: Translation<typeof english> = {};
