import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioBufferSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  NullTarget,
  Output,
  Quality,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';

import { TIME_TOLERANCE_SEC } from '@/media-engine/frames';
import type { Segment } from '@/media-engine/timeline';

import { AAC_FRAMES_PER_PACKET, isAacTrack } from './decode-audio';
import { readPcm, type PcmFormat } from './pcm';

// It replaces the system's encoder too, which is missing on some phones and on others does not report its delay.
registerAacEncoder();

const COMPACT_DISC_SAMPLE_RATE = 44_100;
const DEFAULT_SAMPLE_RATE = 48_000;
/** How many packets are measured for a track's bitrate. */
const BITRATE_PROBE_PACKET_COUNT = 500;

export interface AudioPacket {
  packet: EncodedPacket;
  metadata: EncodedAudioChunkMetadata | undefined;
}

/** The AAC packets of an output, in output time. */
export interface AudioStream {
  packets: AsyncGenerator<AudioPacket, void>;
  maxPacketCount: number;
  bitrate: number;
}

const getMaxPacketCount = (durationSec: number, sampleRate: number) =>
  Math.ceil((1.02 * durationSec * sampleRate) / AAC_FRAMES_PER_PACKET) + 16;

async function* copyPackets(track: InputAudioTrack, firstPacket: EncodedPacket, segment: Segment) {
  const metadata = { decoderConfig: (await track.getDecoderConfig()) ?? undefined };
  for await (const packet of new EncodedPacketSink(track).packets(firstPacket)) {
    // The first packet may start before zero, which the file's edit list hides.
    const timestamp = packet.timestamp - segment.sourceStartSec;
    if (timestamp >= segment.outputEndSec - TIME_TOLERANCE_SEC) return;
    const duration = Math.min(packet.duration, segment.outputEndSec - timestamp);
    yield { packet: packet.clone({ timestamp, duration }), metadata };
  }
}

/** Returns the segment's own packets, or null if they are not mono or stereo AAC within `maxBitrate`. */
async function createCopiedStream(segment: Segment, maxBitrate: number): Promise<AudioStream | null> {
  const { source, sourceStartSec, outputEndSec } = segment;
  const track = source.audioTrack;
  if (!track || !(await isAacTrack(track)) || (await track.getNumberOfChannels()) > 2) return null;
  const bitrate = (await track.computePacketStats(BITRATE_PROBE_PACKET_COUNT)).averageBitrate;
  const sink = new EncodedPacketSink(track);
  const firstPacket = (await sink.getPacket(sourceStartSec - TIME_TOLERANCE_SEC)) ?? (await sink.getFirstPacket());
  // Audio that does not cover the start is encoded, so that silence takes its place.
  const coversStart = firstPacket && Math.abs(firstPacket.timestamp - sourceStartSec) <= 2 * firstPacket.duration;
  if (!coversStart || bitrate > maxBitrate) return null;
  const maxPacketCount = getMaxPacketCount(outputEndSec, await track.getSampleRate());
  return { packets: copyPackets(track, firstPacket, segment), maxPacketCount, bitrate };
}

async function* encodePackets(segments: Segment[], format: PcmFormat, bitrate: number) {
  const queue: AudioPacket[] = [];
  const encoder = new AudioBufferSource({
    codec: 'aac',
    quality: new Quality({ bitrate }),
    onEncodedPacket: (packet, metadata) => queue.push({ packet, metadata }),
  });
  // An encoder runs only as part of an output. This one discards its data, since several files share the packets.
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new NullTarget() });
  output.addAudioTrack(encoder);
  await output.start();
  try {
    for (const { source, sourceStartSec, outputStartSec, outputEndSec } of segments) {
      const frameCount = Math.round(outputEndSec * format.sampleRate) - Math.round(outputStartSec * format.sampleRate);
      for await (const buffer of readPcm(source.audioTrack, sourceStartSec, frameCount, format)) {
        await encoder.add(buffer);
        yield* queue.splice(0);
      }
    }
    await output.finalize();
    yield* queue.splice(0);
  } finally {
    if (output.state === 'started') await output.cancel();
  }
}

/** Cuts the silence with which the encoder fills its last packet. */
async function* limitDuration(packets: AsyncIterable<AudioPacket>, durationSec: number) {
  for await (const { packet, metadata } of packets) {
    const duration = Math.min(packet.duration, durationSec - packet.timestamp);
    if (duration > 0) yield { packet: packet.clone({ duration }), metadata };
  }
}

/**
 * Returns the audio of `segments`, or null if none has any. One segment within `maxCopyBitrate` keeps its packets.
 * A join is encoded at `bitrate`, since packets can be cut only every 21 ms and may differ in format.
 */
export async function createAudioStream(
  segments: Segment[],
  { bitrate, maxCopyBitrate }: { bitrate: number; maxCopyBitrate: number },
): Promise<AudioStream | null> {
  const tracks = segments.flatMap(({ source }) => source.audioTrack ?? []);
  const lastSegment = segments.at(-1);
  if (!lastSegment || tracks.length === 0) return null;
  const copiedStream = segments.length === 1 ? await createCopiedStream(lastSegment, maxCopyBitrate) : null;
  if (copiedStream) return copiedStream;

  const sampleRates = await Promise.all(tracks.map((track) => track.getSampleRate()));
  const channelCounts = await Promise.all(tracks.map((track) => track.getNumberOfChannels()));
  const isCompactDiscRate = sampleRates.every((sampleRate) => sampleRate === COMPACT_DISC_SAMPLE_RATE);
  const format = {
    sampleRate: isCompactDiscRate ? COMPACT_DISC_SAMPLE_RATE : DEFAULT_SAMPLE_RATE,
    numberOfChannels: Math.min(2, Math.max(...channelCounts)),
  };
  return {
    packets: limitDuration(encodePackets(segments, format, bitrate), lastSegment.outputEndSec),
    maxPacketCount: getMaxPacketCount(lastSegment.outputEndSec, format.sampleRate),
    bitrate,
  };
}
