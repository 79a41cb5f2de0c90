import { createContext } from 'react';

/** True while the enclosing sheet is still sliding in. */
export const IsSheetOpeningContext = createContext(false);

/** Tells the enclosing `SheetHost` that a sheet is open; the result tells it that it has closed. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);
