import sharp from 'sharp';

const WIDTH = 3000;
const HEIGHT = 4000;
const NOISE_CELL_SIZES = [250, 40, 8, 2];

function createNoise(cellSize: number, sigma: number): Promise<Buffer> {
  const size = { width: WIDTH / cellSize, height: HEIGHT / cellSize };
  const noise = sharp({
    create: { ...size, channels: 3, background: 'gray', noise: { type: 'gaussian', mean: 128, sigma } },
  });
  return noise
    .raw()
    .toBuffer()
    .then((pixels) =>
      sharp(pixels, { raw: { ...size, channels: 3 } })
        .resize(WIDTH, HEIGHT)
        .raw()
        .toBuffer(),
    );
}

/**
 * Returns a 12-megapixel JPEG of noise at several scales, which compresses like a photograph.
 * A `sigma` of 10 resembles a portrait, and one of 30 dense foliage.
 */
export async function createTexturedPhoto(sigma: number): Promise<Buffer> {
  const raw = { width: WIDTH, height: HEIGHT, channels: 3 } as const;
  const [base, ...layers] = await Promise.all(NOISE_CELL_SIZES.map((cellSize) => createNoise(cellSize, sigma)));
  return sharp(base, { raw })
    .composite(layers.map((input) => ({ input, raw, blend: 'overlay' })))
    .jpeg({ quality: 92 })
    .toBuffer();
}
