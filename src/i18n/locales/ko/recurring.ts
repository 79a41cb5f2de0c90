import type { Translation } from '../../translation';
import type { recurring as english } from '../en/recurring';

export const recurring: Translation<typeof english> = {};
