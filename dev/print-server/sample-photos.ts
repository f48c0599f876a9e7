import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 1500;
const BACKDROPS = [
  ['#6F8BAE', '#2B3F60'],
  ['#E6CDB0', '#B58A62'],
  ['#93AC9A', '#40594B'],
  ['#D9A9A0', '#96574F'],
  ['#C9CCD3', '#6C7280'],
];
const SHIRT_COLORS = ['#8C3B3B', '#22304D', '#E9DFCB', '#2E2A2B', '#C8922F'];
const SCALES = [1.55, 1.25, 1.9, 1.4, 1.15];

const drawPerformer = (shirtColor: string) => `
  <linearGradient id="skin"><stop offset=".45" stop-color="#D9A27E"/><stop offset="1" stop-color="#B97F5E"/></linearGradient>
  <path d="M632 340c-10-160 70-232 170-232s182 72 168 236c-6 80 30 150 10 216H622c-20-66 16-140 10-220z" fill="#2A1C18"/>
  <path d="M742 470h116v110c40 30 60 40 60 40-40 110-196 110-236 0 0 0 20-10 60-40z" fill="#B97F5E"/>
  <path d="M690 606c50 96 170 96 220 0 120 30 196 70 216 190l30 500H444l30-500c20-120 96-160 216-190z" fill="${shirtColor}"/>
  <ellipse cx="800" cy="352" rx="122" ry="160" fill="url(#skin)"/>
  <path d="M672 330c0-110 50-170 132-170 84 0 128 66 124 160-40-20-86-58-104-104-30 56-92 96-152 114z" fill="#2A1C18"/>`;

const drawDog = (collarColor: string) => `
  <path d="M660 500h280c70 160 130 400 130 800H530c0-400 60-640 130-800z" fill="#C98A4B"/>
  <path d="M730 560h140c40 160 20 400-70 560-90-160-110-400-70-560z" fill="#F6EADA"/>
  <path d="M652 530q148 90 296 0l14 40q-162 96-324 0z" fill="${collarColor}"/><circle cx="800" cy="636" r="22" fill="#E3B456"/>
  <ellipse cx="800" cy="370" rx="165" ry="175" fill="#D89B5A"/>
  <path d="M700 215c-90-10-150 90-140 220 6 60 70 60 90 0 20-70 30-140 50-220zM900 215c90-10 150 90 140 220-6 60-70 60-90 0-20-70-30-140-50-220z" fill="#7A4A26"/>
  <path d="M785 200h30l18 170c90 50 80 170-33 175-113-5-123-125-33-175z" fill="#F6EADA"/>
  <path d="M778 478h44v36a22 22 0 0 1-44 0z" fill="#D9706A"/>
  <g fill="#2A1C18"><circle cx="730" cy="335" r="16"/><circle cx="870" cy="335" r="16"/><ellipse cx="800" cy="420" rx="36" ry="26"/></g>
  <path d="M745 468q30 24 55-6 25 30 55 6" fill="none" stroke="#2A1C18" stroke-width="7" stroke-linecap="round"/>`;

/** Draws a portrait as a JPEG. Successive values of `index` vary its colours and framing. */
export function drawSamplePhoto(subject: 'performer' | 'dog', index: number): Promise<Buffer> {
  const [lightColor, darkColor] = BACKDROPS[index % BACKDROPS.length] ?? [];
  const figure = (subject === 'dog' ? drawDog : drawPerformer)(
    SHIRT_COLORS[(index + Math.floor(index / 5)) % SHIRT_COLORS.length] ?? '',
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="wall" cx=".3" cy=".3" r=".9"><stop stop-color="${lightColor}"/><stop offset="1" stop-color="${darkColor}"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#wall)"/>
    <g transform="translate(600 600) scale(${SCALES[index % SCALES.length]}) translate(-800 -370)">${figure}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function drawPrintPhotos(subject: 'performer' | 'dog', photoCount: number) {
  const jpegs = await Promise.all(Array.from({ length: photoCount }, (_, index) => drawSamplePhoto(subject, index)));
  return jpegs.map((jpeg) => ({
    dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
    width: WIDTH,
    height: HEIGHT,
    focalX: 0.5,
    focalY: 0.4,
  }));
}
