import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  type MetadataTags,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

interface VideoFileOptions {
  durationSec: number;
  tags?: MetadataTags;
  /** `mdta` is the layout that iOS writes and `udta` the one that Android writes. */
  metadataFormat?: 'mdta' | 'udta';
}

/** An MP4 with real metadata and one undecodable frame. */
export async function createVideoFile({
  durationSec,
  tags = {},
  metadataFormat,
}: VideoFileOptions): Promise<Buffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ metadataFormat }), target });
  const track = new EncodedVideoPacketSource('vp9');
  output.addVideoTrack(track);
  output.setMetadataTags(tags);
  await output.start();
  await track.add(new EncodedPacket(new Uint8Array(16), 'key', 0, durationSec), {
    decoderConfig: { codec: 'vp09.00.10.08', codedWidth: 1280, codedHeight: 720 },
  });
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}
