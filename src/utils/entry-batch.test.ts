import type { MediaSource } from '@/services/captured-media';
import { sortByCaptureTime } from './entry-batch';

function createSource(uri: string, capturedAt: string | null): MediaSource {
  return {
    type: 'photo',
    uri,
    previewUri: uri,
    durationSec: null,
    capturedAt,
    coordinates: null,
    fingerprint: null,
  };
}

test('sorts sources by capture time', () => {
  const sources = [
    createSource('evening', '2026-01-10T19:00:00'),
    createSource('morning', '2026-01-10T08:00:00'),
  ];

  expect(sortByCaptureTime(sources).map(({ uri }) => uri)).toEqual(['morning', 'evening']);
});

test('puts sources without a capture time last, in their original order', () => {
  const sources = [
    createSource('first-undated', null),
    createSource('dated', '2026-01-10T08:00:00'),
    createSource('second-undated', null),
  ];

  expect(sortByCaptureTime(sources).map(({ uri }) => uri)).toEqual([
    'dated',
    'first-undated',
    'second-undated',
  ]);
});
