import { parseExif } from './exif';

test.each([
  ['iOS', { GPSLatitude: 37.7749, GPSLongitude: 122.4194 }],
  ['Android', { GPSLatitude: 37.7749, GPSLongitude: -122.4194 }],
])('reads a western longitude from %s as negative', (_platform, degrees) => {
  const { coordinates } = parseExif({ ...degrees, GPSLatitudeRef: 'N', GPSLongitudeRef: 'W' });

  expect(coordinates).toEqual({ lat: 37.7749, lng: -122.4194 });
});

test.each([
  ['iOS', { GPSLatitude: 34.9189, GPSLongitude: 138.5969 }],
  ['Android', { GPSLatitude: -34.9189, GPSLongitude: 138.5969 }],
])('reads a southern latitude from %s as negative', (_platform, degrees) => {
  const { coordinates } = parseExif({ ...degrees, GPSLatitudeRef: 'S', GPSLongitudeRef: 'E' });

  expect(coordinates).toEqual({ lat: -34.9189, lng: 138.5969 });
});

test('keeps the sign of degrees without a hemisphere', () => {
  const { coordinates } = parseExif({ GPSLatitude: -33.4372, GPSLongitude: -70.6506 });

  expect(coordinates).toEqual({ lat: -33.4372, lng: -70.6506 });
});

test.each([
  ['redacted by Android', { GPSLatitude: 0, GPSLongitude: 0, GPSLatitudeRef: '' }],
  ['without a longitude', { GPSLatitude: 37.5 }],
  ['out of range', { GPSLatitude: 91, GPSLongitude: 10 }],
])('ignores coordinates %s', (_description, exif) => {
  expect(parseExif(exif).coordinates).toBeNull();
});

test('keeps a point on the equator', () => {
  expect(parseExif({ GPSLatitude: 0, GPSLongitude: 32.5 }).coordinates).toEqual({
    lat: 0,
    lng: 32.5,
  });
});

test('keeps the wall-clock time whatever the offset', () => {
  const exif = { DateTimeOriginal: '2025:12:31 23:04:21', OffsetTimeOriginal: '-08:00' };

  expect(parseExif(exif).capturedAt).toBe('2025-12-31T23:04:21');
});

test.each(['0000:00:00 00:00:00', '2025:02:30 10:00:00', '1970:01:01 00:00:00', ''])(
  'ignores the capture time "%s"',
  (text) => {
    expect(parseExif({ DateTimeOriginal: text }).capturedAt).toBeNull();
  },
);

test('returns no metadata for a photo without EXIF', () => {
  expect(parseExif(null)).toEqual({ capturedAt: null, coordinates: null });
});
