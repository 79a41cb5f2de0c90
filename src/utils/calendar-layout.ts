import { countWeeksInMonth } from './calendar';

const DAYS_PER_WEEK = 7;
export const CELL_GAP = 3;
export const WEEKDAY_ROW_HEIGHT = 26;

/** Holds a day number above a total; an area too small for it scrolls. */
const MIN_CELL_HEIGHT = 36;
const MAX_CELL_ASPECT_RATIO = 1.66;

/** Below this height-to-width ratio a cell is no longer a portrait, so the card is omitted. */
const MIN_ASPECT_RATIO_WITH_CARD = 1.25;

export interface Size {
  width: number;
  height: number;
}

/** The height of a cell when `weekCount` rows and the weekday row fill `area`. */
export function fitCellHeight(area: Size, weekCount: number): number {
  const maxHeight = (area.width / DAYS_PER_WEEK - CELL_GAP) * MAX_CELL_ASPECT_RATIO;
  const availableHeight = (area.height - WEEKDAY_ROW_HEIGHT) / weekCount - CELL_GAP;
  return Math.max(Math.floor(Math.min(availableHeight, maxHeight)), MIN_CELL_HEIGHT);
}

export function canFitCard(area: Size, weekCount: number, cardHeight: number): boolean {
  const cellHeight = fitCellHeight({ ...area, height: area.height - cardHeight }, weekCount);
  return cellHeight >= (area.width / DAYS_PER_WEEK - CELL_GAP) * MIN_ASPECT_RATIO_WITH_CARD;
}

/** `cardHeight` is null when no card is to be shown below the grid. */
export function layOutMonth(
  month: string,
  area: Size,
  cardHeight: number | null,
): { cellHeight: number; hasCard: boolean } {
  const weekCount = countWeeksInMonth(month);
  const hasCard = cardHeight !== null && canFitCard(area, weekCount, cardHeight);
  const gridArea = hasCard ? { ...area, height: area.height - cardHeight } : area;
  return { cellHeight: fitCellHeight(gridArea, weekCount), hasCard };
}
