import {
  EncodedAudioPacketSource,
  Mp4OutputFormat,
  Output,
  type Target,
  type VideoSource,
  type VideoTrackMetadata,
} from 'mediabunny';

import type { AudioStream } from './audio/audio-stream';

interface VideoTrack {
  target: Target;
  source: VideoSource;
  metadata: VideoTrackMetadata;
}

/**
 * Starts one MP4 file per video track, all with the same `audio`. The index comes first, in reserved space, so that
 * no media data waits in memory. No tag of the source is copied, so no location is.
 */
export async function startMp4Files(videoTracks: VideoTrack[], audio: AudioStream | null) {
  const audioSources: EncodedAudioPacketSource[] = [];
  const outputs = videoTracks.map(({ target, source, metadata }) => {
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'reserve' }), target });
    output.addVideoTrack(source, metadata);
    if (audio) {
      const audioSource = new EncodedAudioPacketSource('aac');
      output.addAudioTrack(audioSource, { maximumPacketCount: audio.maxPacketCount });
      audioSources.push(audioSource);
    }
    return output;
  });
  await Promise.all(outputs.map((output) => output.start()));
  let audioTimeSec = -Infinity;

  /** The muxer holds video back until it has the audio of the same time, so call this as the video advances. */
  async function writeAudioUntil(timeSec: number): Promise<void> {
    while (audio && audioTimeSec < timeSec) {
      const { value } = await audio.packets.next();
      audioTimeSec = value?.packet.timestamp ?? Infinity;
      for (const source of audioSources) {
        if (value) await source.add(value.packet, value.metadata);
        else source.close();
      }
    }
  }

  return {
    writeAudioUntil,
    finalize: () => Promise.all(outputs.map((output) => output.finalize())),
    /** Releases the encoders of files that were not finalized. The app removes the files. */
    async dispose() {
      const unfinishedOutputs = outputs.filter(({ state }) => state === 'started');
      await Promise.allSettled([audio?.packets.return(), ...unfinishedOutputs.map((output) => output.cancel())]);
    },
  };
}
