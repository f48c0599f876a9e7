import { EncodedPacketSink, EncodedVideoPacketSource, type EncodedPacket, type InputVideoTrack } from 'mediabunny';

import type { RenderOutput, RenderResult } from '@/lib/media/protocol';
import { SECOND_MS } from '@/shared/units';

import { createAudioStream, type AudioStream } from './audio/audio-stream';
import { TIME_TOLERANCE_SEC } from './frames';
import type { HostFiles } from './host-files';
import { startMp4Files } from './mp4-writer';
import { createDamagedError, type MediaSource } from './source';
import type { OpenClip } from './timeline';

/** The Baseline, Main and High profiles, which are 8-bit 4:2:0. */
const COPYABLE_CODEC_PATTERN = /^avc1\.(42|4d|64)/i;
const MAX_MISSING_FRAME_COUNT = 3;
/** What the muxer reserves in the index for each packet, at most. */
const INDEX_BYTES_PER_PACKET = 45;

interface PacketRange {
  firstPacket: EncodedPacket;
  packetCount: number;
  sizeBytes: number;
  durationSec: number;
}

export interface PacketCopy extends PacketRange {
  source: MediaSource;
  audio: AudioStream | null;
  fileId: number;
}

async function hasCopyableFormat(track: InputVideoTrack): Promise<boolean> {
  const { num, den } = await track.getPixelAspectRatio();
  const isPlainH264 = COPYABLE_CODEC_PATTERN.test((await track.getCodecParameterString()) ?? '');
  return isPlainH264 && num === den && !(await track.hasHighDynamicRange());
}

/** Returns the packets that hold the trimmed range and no other frame, or null if there are none. */
async function findPacketRange({ source, draft }: OpenClip): Promise<PacketRange | null> {
  const sink = new EncodedPacketSink(source.videoTrack);
  const startSec = Math.max(draft.trimInMs / SECOND_MS, source.startSec);
  const endSec = draft.trimOutMs / SECOND_MS - TIME_TOLERANCE_SEC;
  const firstPacket = await sink.getPacket(startSec + TIME_TOLERANCE_SEC, { verifyKeyPackets: true });
  if (firstPacket?.type !== 'key' || startSec - firstPacket.timestamp >= 1 / source.frameRate) return null;

  const range = { firstPacket, packetCount: 0, sizeBytes: 0, durationSec: 0 };
  for await (const packet of sink.packets(firstPacket, undefined, { metadataOnly: true })) {
    // Packets are in decode order. Any later one may refer to this frame, so the copy ends here, a little early.
    if (packet.timestamp >= endSec) break;
    // In an open group of pictures, this frame refers to one that is trimmed away.
    if (packet.timestamp < firstPacket.timestamp) return null;
    range.packetCount += 1;
    range.sizeBytes += packet.byteLength;
    range.durationSec = Math.max(range.durationSec, packet.timestamp + packet.duration - firstPacket.timestamp);
  }
  const missingFrameCount = (endSec - firstPacket.timestamp - range.durationSec) * source.frameRate;
  return range.packetCount > 0 && missingFrameCount <= MAX_MISSING_FRAME_COUNT ? range : null;
}

/** Returns how to write `output` without encoding the video, or null if the source or the size rules that out. */
export async function preparePacketCopy(clip: OpenClip, output: RenderOutput, audioBitrate: number) {
  const { source } = clip;
  const range = (await hasCopyableFormat(source.videoTrack)) ? await findPacketRange(clip) : null;
  if (!range) return null;
  const { firstPacket, durationSec } = range;
  const segment = { source, sourceStartSec: firstPacket.timestamp, outputStartSec: 0, outputEndSec: durationSec };
  const audio = await createAudioStream([segment], { bitrate: audioBitrate, maxCopyBitrate: Infinity });
  const indexBytes = (range.packetCount + (audio?.maxPacketCount ?? 0)) * INDEX_BYTES_PER_PACKET;
  const sizeBytes = range.sizeBytes + ((audio?.bitrate ?? 0) * durationSec) / 8 + indexBytes;
  return sizeBytes <= output.maxSizeBytes ? { ...range, source, audio, fileId: output.fileId } : null;
}

/** Writes the file, yielding the output time that it has reached. */
export async function* copyPackets(files: HostFiles, copy: PacketCopy): AsyncGenerator<number, RenderResult[]> {
  const { source, firstPacket, packetCount, fileId } = copy;
  const { videoTrack } = source;
  const packetSource = new EncodedVideoPacketSource('avc');
  const decoderConfig = (await videoTrack.getDecoderConfig()) ?? undefined;
  const metadata = {
    rotation: await videoTrack.getRotation(),
    flip: await videoTrack.getFlip(),
    maximumPacketCount: packetCount,
  };
  const mp4File = await startMp4Files(
    [{ target: files.createTarget(fileId), source: packetSource, metadata }],
    copy.audio,
  );
  try {
    let copiedCount = 0;
    for await (const packet of new EncodedPacketSink(videoTrack).packets(firstPacket)) {
      const timestamp = packet.timestamp - firstPacket.timestamp;
      await mp4File.writeAudioUntil(timestamp);
      await packetSource.add(packet.clone({ timestamp }), copiedCount === 0 ? { decoderConfig } : undefined);
      if (++copiedCount === packetCount) break;
      yield timestamp;
    }
    if (copiedCount < packetCount) throw createDamagedError();
    await mp4File.writeAudioUntil(Infinity);
    await mp4File.finalize();
    return [{ ...source.size, fileId, durationMs: Math.round(copy.durationSec * SECOND_MS), isPacketCopy: true }];
  } finally {
    await mp4File.dispose();
  }
}
