import {
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { createFreeBoxHeader, SAMPLE_VIDEO_PATH } from '@/dev/server/seed';

const FRAME_COUNT = 10;

async function readSampleKeyFrame() {
  const input = new Input({ formats: [MP4], source: new FilePathSource(SAMPLE_VIDEO_PATH) });
  const track = await input.getPrimaryVideoTrack();
  const packet = track && (await new EncodedPacketSink(track).getFirstPacket());
  const decoderConfig = await track?.getDecoderConfig();
  input.dispose();
  if (!packet || !decoderConfig) throw new Error(`${SAMPLE_VIDEO_PATH} has no video packet`);
  return { data: packet.data, decoderConfig };
}

interface Mp4Options {
  sizeBytes?: number;
  durationSec?: number;
  isQuickTime?: boolean;
}

/** Returns a playable H.264 video that repeats one frame, of exactly `durationSec` and, if given, `sizeBytes`. */
export async function createMp4({
  sizeBytes,
  durationSec = 60,
  isQuickTime = false,
}: Mp4Options = {}): Promise<Buffer> {
  const { data, decoderConfig } = await readSampleKeyFrame();
  const format = new (isQuickTime ? MovOutputFormat : Mp4OutputFormat)({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  await output.start();
  const frameDurationSec = durationSec / FRAME_COUNT;
  for (let index = 0; index < FRAME_COUNT; index++) {
    await source.add(new EncodedPacket(data, 'key', index * frameDurationSec, frameDurationSec), { decoderConfig });
  }
  await output.finalize();
  const video = Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
  return sizeBytes ? Buffer.concat([video, createFreeBoxHeader(sizeBytes - video.length)], sizeBytes) : video;
}
