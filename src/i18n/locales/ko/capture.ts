import type { Translation } from '../../translation';
import type { capture as english } from '../en/capture';

export const capture: Translation<typeof english> = {};
