import { layOutDonutArcs } from './donut-chart';

test('draws a single category as a closed ring', () => {
  expect(layOutDonutArcs([4500n], 400, 4)).toEqual([{ offset: 0, length: 400 }]);
});

test('separates proportional arcs by the gap', () => {
  expect(layOutDonutArcs([3n, 1n], 400, 4)).toEqual([
    { offset: 2, length: 296 },
    { offset: 302, length: 96 },
  ]);
});

test('keeps an arc narrower than the gap visible', () => {
  expect(layOutDonutArcs([995n, 5n], 400, 4)[1]?.length).toBe(1);
});
