import type { Translation } from '../../translation';
import type { search as english } from '../en/search';

export const search: Translation<typeof english> = {};
