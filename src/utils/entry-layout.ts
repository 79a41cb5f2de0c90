export interface EntryLayout {
  keyHeight: number;
  categoryRowCount: 1 | 2;
  amountSize: number;
  isCompact: boolean;
}

/** Heights are in points, without the safe-area insets. */
const TWO_ROW_MIN_HEIGHT = 680;
const KEY_GROWTH_START_HEIGHT = 600;
const HEIGHT_PER_KEY_POINT = 11;
const MIN_KEY_HEIGHT = 44;
const MAX_KEY_HEIGHT = 66;

/** The form never scrolls vertically, so a short screen gets lower keys and one category row. */
export function getEntryLayout(safeHeight: number): EntryLayout {
  const isCompact = safeHeight < TWO_ROW_MIN_HEIGHT;
  const extraKeyHeight = Math.max(safeHeight - KEY_GROWTH_START_HEIGHT, 0) / HEIGHT_PER_KEY_POINT;
  return {
    keyHeight: Math.min(MIN_KEY_HEIGHT + Math.floor(extraKeyHeight), MAX_KEY_HEIGHT),
    categoryRowCount: isCompact ? 1 : 2,
    amountSize: isCompact ? 34 : 50,
    isCompact,
  };
}
