import { fitRegion, getRegionAtZoomLevel, getZoomLevel } from './map-region';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };
const SAN_FRANCISCO = { lat: 37.7749, lng: -122.4194 };

describe('fitRegion', () => {
  test('returns null without points', () => {
    expect(fitRegion([])).toBeNull();
  });

  test('centres on a single point with a non-zero span', () => {
    const region = fitRegion([SEOUL]);

    expect(region).toMatchObject(SEOUL);
    expect(region?.lngDelta).toBeGreaterThan(0);
  });

  test('contains two points with a margin', () => {
    const region = fitRegion([SEOUL, BUSAN]);

    expect(region?.lat).toBeCloseTo(36.373);
    expect(region?.latDelta).toBeGreaterThan(SEOUL.lat - BUSAN.lat);
    expect(region?.lngDelta).toBeGreaterThan(BUSAN.lng - SEOUL.lng);
  });

  test('crosses the antimeridian when that span is shorter', () => {
    expect(fitRegion([SEOUL, SAN_FRANCISCO])?.lng).toBeCloseTo(-177.72);
  });
});

test('getZoomLevel is the inverse of getRegionAtZoomLevel', () => {
  expect(getZoomLevel(getRegionAtZoomLevel(SEOUL, 14.5, 390), 390)).toBeCloseTo(14.5);
});
