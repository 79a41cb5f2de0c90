import type { Translation } from '../../translation';
import type { day as english } from '../en/day';

export const day: Translation<typeof english> = {};
