import type { Translation } from '../../translation';
import type { importExport as english } from '../en/import-export';

export const importExport: Translation<typeof english> = {};
