import { getSampleSize, type SmallFrame } from '@/lib/subject/frame';

type Color = [number, number, number];

export interface Scene {
  /** Null draws no person. */
  headX?: number | null;
  top?: number;
  /** Half the head's width, in pixels of a frame that is 96 wide. */
  headRadius?: number;
  wall?: Color;
  head?: Color;
  shirt?: Color;
  brightness?: number;
  hasClutter?: boolean;
  /** Moves the whole picture, in pixels, as a handheld camera does. */
  shiftX?: number;
  /** The frame's width. The scene is the same at any size. */
  longSide?: number;
}

const [WIDTH, HEIGHT] = [96, 54];

/** Returns a pattern of boxes that depends only on the position. */
function getClutterColor(x: number, y: number): Color {
  const hash = Math.abs(Math.sin(Math.floor(x / 7) * 12.9898 + Math.floor(y / 6) * 78.233) * 43758.5) % 1;
  return [60 + hash * 150, 60 + ((hash * 7) % 1) * 150, 60 + ((hash * 13) % 1) * 150];
}

/** Draws a head and shoulders in front of an unevenly lit wall. */
export function drawScene(scene: Scene = {}): SmallFrame {
  const { headX = 0.5, top = 0.12, headRadius = 9, brightness = 1, shiftX = 0 } = scene;
  const { wall = [170, 175, 185], head = [150, 105, 80], shirt = [40, 70, 60] } = scene;

  function getColor(x: number, y: number): number[] {
    if (headX !== null) {
      const [offsetX, offsetY] = [x + 0.5 - headX * WIDTH, y - top * HEIGHT];
      if (Math.hypot(offsetX / headRadius, offsetY / 12 - 1) < 1) return head;
      if (Math.hypot(offsetX / 21, (offsetY - 52) / 30) < 1) return shirt;
    }
    return scene.hasClutter ? getClutterColor(x, y) : wall.map((channel) => channel - x * 0.2);
  }

  const { width, height } = getSampleSize({ width: WIDTH, height: HEIGHT }, scene.longSide);
  const scale = WIDTH / width;
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const color = getColor(((index % width) - shiftX) * scale, Math.floor(index / width) * scale);
    pixels.set(
      color.map((channel) => channel * brightness),
      index * 4,
    );
  }
  return { width, height, pixels };
}
