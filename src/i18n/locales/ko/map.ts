import type { Translation } from '../../translation';
import type { map as english } from '../en/map';

export const map: Translation<typeof english> = {};
