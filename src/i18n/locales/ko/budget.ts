import type { Translation } from '../../translation';
import type { budget as english } from '../en/budget';

export const budget: Translation<typeof english> = {};
