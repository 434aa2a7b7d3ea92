import sharp, { type Sharp } from 'sharp';

const [WIDTH, HEIGHT, LABEL, COLUMNS] = [480, 300, 30, 3];
/** The plate on which the app shows pictures (`--picture-plate` in the theme). */
const PLATE = '#eef1f3';

export interface Tile {
  readonly label: string;
  readonly svg: string;
}

/** Lays built drawings out on one labelled sheet, to be looked at. */
async function renderSheet(tiles: readonly Tile[]): Promise<Sharp> {
  const layers = await Promise.all(
    tiles.map(async ({ label, svg }, index) => {
      const left = (index % COLUMNS) * (WIDTH + 8);
      const top = Math.floor(index / COLUMNS) * (HEIGHT + LABEL);
      const caption = `<svg width="${WIDTH}" height="${LABEL}"><text y="22" font-size="18" font-family="sans-serif" fill="#fff">${label}</text></svg>`;
      const picture = sharp(Buffer.from(svg), { density: 144 }).resize(WIDTH, HEIGHT).flatten({ background: PLATE });
      return [
        { input: Buffer.from(caption), left, top },
        { input: await picture.png().toBuffer(), left, top: top + LABEL },
      ];
    }),
  );
  const size = { width: COLUMNS * (WIDTH + 8), height: Math.ceil(tiles.length / COLUMNS) * (HEIGHT + LABEL) };
  return sharp({ create: { ...size, channels: 3, background: '#111' } }).composite(layers.flat());
}

/** Writes `<prefix>-1.png`, `<prefix>-2.png`… with twelve tiles each. */
export async function writeSheets(tiles: readonly Tile[], prefix: string): Promise<void> {
  for (let page = 0; page * 12 < tiles.length; page++) {
    const file = `${prefix}-${page + 1}.png`;
    await (await renderSheet(tiles.slice(page * 12, page * 12 + 12))).toFile(file);
    console.log(`Pictures: ${file}`);
  }
}
