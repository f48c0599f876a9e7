import { VideoSample } from 'mediabunny';

/** What casting portals and their checkers expect. */
const OUTPUT_COLOR_SPACE = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false } as const;

/**
 * Returns a function that captures `canvas` as a frame for the encoder. An encoder converts RGB to the colour space
 * that the frame declares, and a canvas always declares full-range sRGB, so its pixels are copied into a new frame.
 */
export function createFrameCapture(canvas: HTMLCanvasElement) {
  let pixels: Uint8Array | undefined;

  return async function captureFrame(timestamp: number, duration: number): Promise<VideoSample> {
    const frame = new VideoFrame(canvas, { timestamp: 0 });
    const { format, codedWidth, codedHeight } = frame;
    // WebCodecs allows an opaque format, whose pixels cannot be read.
    if (format === null) return new VideoSample(frame, { timestamp, duration });
    try {
      pixels ??= new Uint8Array(frame.allocationSize());
      const layout = await frame.copyTo(pixels);
      const init = { format, codedWidth, codedHeight, layout, colorSpace: OUTPUT_COLOR_SPACE, timestamp: 0 };
      return new VideoSample(new VideoFrame(pixels, init), { timestamp, duration });
    } finally {
      frame.close();
    }
  };
}
