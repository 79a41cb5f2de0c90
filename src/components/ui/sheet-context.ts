import { createContext } from 'react';

/** True while the enclosing sheet is still sliding in. */
export const IsSheetOpeningContext = createContext(false);
