import type { MapRegion } from '@/services/map';

import {
  createPinIndex,
  findExpansionRegion,
  hasCoordinates,
  listPinExpenses,
  listPins,
  type Located,
  type MappableExpense,
} from './map-pins';
import { getRegionAtZoomLevel } from './map-region';

const VIEW_WIDTH = 390;
const CITY_HALL = { lat: 37.5665, lng: 126.978 };
const CITY_REGION: MapRegion = { ...CITY_HALL, latDelta: 0.6, lngDelta: 0.4 };

function buildExpense(
  id: string,
  overrides: Partial<Located<MappableExpense>> = {},
): Located<MappableExpense> {
  return { id, date: '2027-01-10', media: null, ...CITY_HALL, ...overrides };
}

function findSinglePin(expenses: Located<MappableExpense>[], region = CITY_REGION) {
  const index = createPinIndex(expenses);
  const [pin, ...otherPins] = listPins(index, region, VIEW_WIDTH);
  if (!pin || otherPins.length > 0) throw new Error('expected exactly one pin in the region');
  return { index, pin };
}

test('hasCoordinates rejects an expense without a location', () => {
  expect(hasCoordinates({ ...buildExpense('a'), lat: null, lng: null })).toBe(false);
});

test('places a single pin at the coordinates of its expense', () => {
  const { pin } = findSinglePin([buildExpense('a')]);

  expect(pin.coordinates.lat).toBeCloseTo(CITY_HALL.lat, 6);
  expect(pin.coordinates.lng).toBeCloseTo(CITY_HALL.lng, 6);
});

test('omits expenses far outside the region', () => {
  const { pin } = findSinglePin([buildExpense('seoul'), buildExpense('busan', { lat: 35.18 })]);

  expect(pin.cover.id).toBe('seoul');
});

test('covers a cluster with its latest expense that has media', () => {
  const { pin } = findSinglePin([
    buildExpense('old-photo', { date: '2027-01-01', media: {} }),
    buildExpense('new-photo', { date: '2027-01-05', media: {} }),
    buildExpense('no-photo', { date: '2027-01-09' }),
  ]);

  expect(pin).toMatchObject({ expenseCount: 3, cover: { id: 'new-photo' } });
});

test('splits a cluster of separate locations in its expansion region', () => {
  const { index, pin } = findSinglePin([buildExpense('a'), buildExpense('b', { lng: 126.982 })]);

  const region = findExpansionRegion(index, pin, VIEW_WIDTH);

  expect(region && listPins(index, region, VIEW_WIDTH)).toHaveLength(2);
});

test('has no expansion region for expenses at one location', () => {
  const { index, pin } = findSinglePin([buildExpense('a'), buildExpense('b')]);

  expect(findExpansionRegion(index, pin, VIEW_WIDTH)).toBeNull();
});

test('lists every expense at one location at the closest zoom level', () => {
  const expenses = Array.from({ length: 25 }, (_, index) => buildExpense(`coffee-${index}`));

  const { index, pin } = findSinglePin(expenses, getRegionAtZoomLevel(CITY_HALL, 21, VIEW_WIDTH));

  expect(new Set(listPinExpenses(index, pin))).toEqual(new Set(expenses));
});

test('represents 10,000 expenses by fewer than 100 pins', () => {
  const expenses = Array.from({ length: 10_000 }, (_, index) =>
    buildExpense(`${index}`, {
      lat: 37.4 + (index % 100) * 0.003,
      lng: 126.83 + Math.floor(index / 100) * 0.003,
    }),
  );

  const pins = listPins(createPinIndex(expenses), CITY_REGION, VIEW_WIDTH);

  expect(pins.length).toBeLessThan(100);
  expect(pins.reduce((count, { expenseCount }) => count + expenseCount, 0)).toBe(10_000);
});
