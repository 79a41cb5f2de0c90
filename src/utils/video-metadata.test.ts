import { createMemoryFile } from '../../test/fakes/services';
import { createVideoFile } from '../../test/fakes/video-file';
import { readVideoMetadata } from './video-metadata';

test('reads the local time and the location that iOS writes', async () => {
  const raw = {
    'com.apple.quicktime.creationdate': '2025-07-04T20:25:08-0500',
    'com.apple.quicktime.location.ISO6709': '+30.3940-086.5970+004.000/',
  };
  const bytes = await createVideoFile({ durationSec: 12, metadataFormat: 'mdta', tags: { raw } });

  const metadata = await readVideoMetadata(createMemoryFile(bytes));

  expect(metadata).toEqual({
    capturedAt: '2025-07-04T20:25:08',
    coordinates: { lat: 30.394, lng: -86.597 },
    durationSec: 12,
  });
});

test('reads the location that Android writes', async () => {
  const raw = { '©xyz': '+37.5665+126.9780/' };
  const bytes = await createVideoFile({ durationSec: 3, metadataFormat: 'udta', tags: { raw } });

  const { coordinates } = await readVideoMetadata(createMemoryFile(bytes));

  expect(coordinates).toEqual({ lat: 37.5665, lng: 126.978 });
});

test('reads a UTC creation time in the time zone of the phone', async () => {
  const creationTime = new Date(2025, 11, 31, 23, 4, 21);
  const bytes = await createVideoFile({ durationSec: 3, tags: { creationTime } });

  const { capturedAt } = await readVideoMetadata(createMemoryFile(bytes));

  expect(capturedAt).toBe('2025-12-31T23:04:21');
});

test('returns no metadata for a file that is not an MP4', async () => {
  const metadata = await readVideoMetadata(createMemoryFile(Buffer.from('not a video')));

  expect(metadata).toEqual({ capturedAt: null, coordinates: null, durationSec: null });
});

test('stops at a box whose 64-bit size is 0', async () => {
  const bytes = await createVideoFile({ durationSec: 3 });
  const boxStart = bytes.indexOf('trak') - 4;
  bytes.writeUInt32BE(1, boxStart);
  bytes.writeBigUInt64BE(0n, boxStart + 8);

  const { durationSec } = await readVideoMetadata(createMemoryFile(bytes));

  expect(durationSec).toBe(3);
});
