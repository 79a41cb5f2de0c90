import type { Translation } from '../../translation';
import type { entry as english } from '../en/entry';

export const entry: Translation<typeof english> = {};
