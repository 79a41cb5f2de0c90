import { create } from 'zustand';

/** Counts the open sheets of every `SheetHost`. */
export const useOpenSheetStore = create(() => ({ openSheetCount: 0 }));

/** The result records that the sheet has closed. */
export function trackOpenSheet(): () => void {
  useOpenSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () =>
    useOpenSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
