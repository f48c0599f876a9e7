import { createHash } from 'node:crypto';

import type { Page } from '@playwright/test';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import sharp from 'sharp';

const openInput = (bytes: Uint8Array) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

export async function readTracks(bytes: Uint8Array) {
  const input = openInput(bytes);
  const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  return {
    video: {
      codec: await video.getCodec(),
      width: await video.getDisplayWidth(),
      height: await video.getDisplayHeight(),
      frameCount: (await video.computePacketStats()).packetCount,
      durationMs: Math.round((await video.computeDuration()) * 1000),
      isHdr: await video.hasHighDynamicRange(),
    },
    audio: audio && {
      codec: await audio.getCodec(),
      channelCount: await audio.getNumberOfChannels(),
      durationMs: Math.round((await audio.computeDuration()) * 1000),
    },
  };
}

/** Returns the hash of every stored video frame in presentation order, including any that an edit list hides. */
export async function readFrameHashes(bytes: Uint8Array): Promise<string[]> {
  const packets = [];
  for await (const packet of new EncodedPacketSink(await openInput(bytes).getPrimaryVideoTrack()).packets()) {
    packets.push(packet);
  }
  packets.sort((first, second) => first.timestamp - second.timestamp);
  return packets.map(({ data }) => createHash('sha256').update(data).digest('hex'));
}

/** Reads a picture of the fixtures' pattern. Coordinates are fractions of the picture. */
export async function readPicture(image: Uint8Array) {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const getPixel = (x: number, y: number) => {
    const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 3;
    return [...data.subarray(offset, offset + 3)];
  };
  const getColor = (x: number, y: number) => {
    const pixel = getPixel(x, y);
    if (Math.max(...pixel) - Math.min(...pixel) > 60)
      return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
    return pixel[1] < 50 ? 'black' : pixel[1] > 170 ? 'white' : 'grey';
  };
  const bits = Array.from({ length: 8 }, (_, bit) => (getColor(0.02, 0.15 + bit / 10) === 'white' ? 2 ** bit : 0));
  return {
    getColor,
    frameIndex: bits.reduce((total, value) => total + value),
    topRow: [0.1, 0.5, 0.9].map((x) => getColor(x, 0.05)),
  };
}

/** Reads exported files with the browser's own player, which shares no code with the engine. */
export function createMediaInspector(page: Page) {
  const toDataUri = (bytes: Buffer) => `data:video/mp4;base64,${bytes.toString('base64')}`;
  return {
    async readPictures(bytes: Buffer, timesMs: number[]) {
      const images = await page.evaluate(
        async ({ src, timesMs }) => {
          const images: string[] = [];
          for (const timeMs of timesMs) {
            const video = Object.assign(document.createElement('video'), { src, currentTime: timeMs / 1000 });
            // The seeked event can fire before the frame is presented.
            let frame: VideoFrameCallbackMetadata;
            do
              frame = await new Promise((resolve) =>
                video.requestVideoFrameCallback((_, metadata) => resolve(metadata)),
              );
            while (timeMs - frame.mediaTime * 1000 > 50);
            const canvas = Object.assign(document.createElement('canvas'), {
              width: video.videoWidth,
              height: video.videoHeight,
            });
            canvas.getContext('2d').drawImage(video, 0, 0);
            images.push(canvas.toDataURL().split(',')[1]);
          }
          return images;
        },
        { src: toDataUri(bytes), timesMs },
      );
      return Promise.all(images.map((image) => readPicture(Buffer.from(image, 'base64'))));
    },
    /** Returns when each beep starts, rounded to 10 ms. */
    readBeepTimesMs: (bytes: Buffer) =>
      page.evaluate(async (uri) => {
        const file = await (await fetch(uri)).arrayBuffer();
        const samples = (await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(file)).getChannelData(0);
        const timesMs: number[] = [];
        samples.forEach((sample, index) => {
          const timeMs = Math.round(index / 480) * 10;
          if (Math.abs(sample) > 0.15 && timeMs > (timesMs.at(-1) ?? -Infinity) + 100) timesMs.push(timeMs);
        });
        return timesMs;
      }, toDataUri(bytes)),
  };
}
