import {
  canFitCard,
  CELL_GAP,
  fitCellHeight,
  layOutMonth,
  WEEKDAY_ROW_HEIGHT,
} from './calendar-layout';

const CARD_HEIGHT = 78;

test.each([4, 5, 6])('fits %i weeks into the area of a short phone', (weekCount) => {
  const area = { width: 300, height: 280 };

  const cellHeight = fitCellHeight(area, weekCount);

  expect(WEEKDAY_ROW_HEIGHT + weekCount * (cellHeight + CELL_GAP)).toBeLessThanOrEqual(area.height);
});

test('stops growing the cells in a very tall area', () => {
  expect(fitCellHeight({ width: 370, height: 2000 }, 5)).toBe(
    fitCellHeight({ width: 370, height: 1000 }, 5),
  );
});

test('keeps the card beside five weeks on a regular phone', () => {
  expect(canFitCard({ width: 370, height: 490 }, 5, CARD_HEIGHT)).toBe(true);
});

test('drops the card for six weeks in the same area', () => {
  expect(canFitCard({ width: 370, height: 490 }, 6, CARD_HEIGHT)).toBe(false);
});

test('gives the height of the card to the cells when no card is to be shown', () => {
  const area = { width: 370, height: 490 };

  const withCard = layOutMonth('2026-01', area, CARD_HEIGHT);
  const withoutCard = layOutMonth('2026-01', area, null);

  expect([withCard.hasCard, withoutCard.hasCard]).toEqual([true, false]);
  expect(withoutCard.cellHeight).toBeGreaterThan(withCard.cellHeight);
});
