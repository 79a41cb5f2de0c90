import type { Translation } from '../../translation';
import type { analytics as english } from '../en/analytics';

export const analytics: Translation<typeof english> = {};
