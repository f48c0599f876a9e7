import {
  AudioBufferSink,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';

export const AAC_FRAMES_PER_PACKET = 1024;
const BATCH_PACKET_COUNT = 64;
/** Covers the overlap between packets, and the 2112 frames that Apple's decoder drops at the start of a file. */
const PRE_ROLL_PACKET_COUNT = 4;
/** A timestamp further than this from the end of the previous packet marks a gap. Less is rounding. */
export const MAX_TIMESTAMP_JITTER_SEC = 0.01;

export interface DecodedAudio {
  buffer: AudioBuffer;
  /** The source time of the buffer's first frame. */
  startSec: number;
  /** Frames before this one only primed the decoder. */
  firstValidFrame: number;
}

/** Returns whether `track` is AAC-LC, which every phone records and every player reads. */
export const isAacTrack = async (track: InputAudioTrack) => (await track.getCodecParameterString()) === 'mp4a.40.2';

async function decodeAacPackets(packets: EncodedPacket[], decoderConfig: AudioDecoderConfig): Promise<AudioBuffer> {
  const duration = AAC_FRAMES_PER_PACKET / decoderConfig.sampleRate;
  const source = new EncodedAudioPacketSource('aac');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  for (const [index, packet] of packets.entries()) {
    await source.add(packet.clone({ timestamp: index * duration, duration }), { decoderConfig });
  }
  await output.finalize();
  return new OfflineAudioContext(1, 1, decoderConfig.sampleRate).decodeAudioData(
    output.target.buffer ?? new ArrayBuffer(0),
  );
}

/** Yields runs of consecutive packets, each of at most BATCH_PACKET_COUNT. */
async function* readPacketBatches(track: InputAudioTrack, startSec: number, endSec: number, packetSec: number) {
  const sink = new EncodedPacketSink(track);
  let batch: EncodedPacket[] = [];
  for await (const packet of sink.packets((await sink.getPacket(startSec)) ?? undefined)) {
    if (packet.timestamp >= endSec) break;
    const expectedSec = (batch[0] ?? packet).timestamp + batch.length * packetSec;
    if (batch.length === BATCH_PACKET_COUNT || Math.abs(packet.timestamp - expectedSec) > MAX_TIMESTAMP_JITTER_SEC) {
      yield batch;
      batch = [];
    }
    batch.push(packet);
  }
  if (batch.length > 0) yield batch;
}

/** iOS has no AudioDecoder before version 26, so AAC is decoded through Web Audio, as short in-memory files. */
async function* decodeAac(track: InputAudioTrack, startSec: number, endSec: number): AsyncGenerator<DecodedAudio> {
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig) throw new Error(`Audio track ${track.id} has no decoder configuration`);
  const packetSec = AAC_FRAMES_PER_PACKET / decoderConfig.sampleRate;
  let preRoll: EncodedPacket[] = [];
  for await (const batch of readPacketBatches(track, startSec, endSec, packetSec)) {
    const packets = [...preRoll, ...batch];
    const buffer = await decodeAacPackets(packets, decoderConfig);
    preRoll = packets.slice(-PRE_ROLL_PACKET_COUNT);
    // Decoders differ in how many leading frames they drop, so the buffer is aligned by its end.
    const batchEndSec = (batch[0]?.timestamp ?? 0) + batch.length * packetSec;
    const firstValidFrame = Math.max(0, buffer.length - batch.length * AAC_FRAMES_PER_PACKET);
    yield { buffer, startSec: batchEndSec - buffer.duration, firstValidFrame };
  }
}

/** Yields the audio from `startSec` to `endSec`, in the track's own sample rate and channels. */
export async function* decodeAudio(
  track: InputAudioTrack,
  startSec: number,
  endSec: number,
): AsyncGenerator<DecodedAudio> {
  if (await isAacTrack(track)) return yield* decodeAac(track, startSec, endSec);
  for await (const { buffer, timestamp } of new AudioBufferSink(track).buffers(startSec, endSec)) {
    yield { buffer, startSec: timestamp, firstValidFrame: 0 };
  }
}
