// Draws every icon and launch picture from public/icons/mark.svg. Run it with `npm run icons`, and commit the result.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const LIME = '#ccf52b';
const BOARD = '#111410';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/App/App/Assets.xcassets';

/** The mark is one path in a square of this side, so that Android can use it as a vector. */
const SIDE = 120;
const MARK = /<path [^>]*\bd="([^"]+)"/.exec(readFileSync('public/icons/mark.svg', 'utf8'))?.[1];
if (!MARK) throw new Error('public/icons/mark.svg has no path');

const BACKDROPS = {
  none: '',
  full: `M0 0H${SIDE}V${SIDE}H0Z`,
  /** A board, with its lower right corner cut off. */
  cut: `M0 0H${SIDE}V${SIDE - 20}L${SIDE - 20} ${SIDE}H0Z`,
};

/** `scale` is the share of the picture's side that the mark's square takes. */
function svg(scale: number, backdrop: keyof typeof BACKDROPS, colour = LIME): string {
  const margin = ((SIDE * (1 - scale)) / 2).toFixed(1);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">`,
    BACKDROPS[backdrop] && `<path fill="${BOARD}" d="${BACKDROPS[backdrop]}"/>`,
    `<path fill="${colour}" transform="translate(${margin} ${margin}) scale(${scale})" d="${MARK}"/>`,
    '</svg>\n',
  ].join('');
}

const vectorDrawable = (dp: number, scale: number, colour: string): string => `<?xml version="1.0" encoding="utf-8"?>
<!-- Made by tools/native/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${SIDE}"
    android:viewportHeight="${SIDE}">
    <group android:pivotX="${SIDE / 2}" android:pivotY="${SIDE / 2}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="${colour}" android:pathData="${MARK}" />
    </group>
</vector>
`;

const raster = (picture: string, px: number): ReturnType<typeof sharp> =>
  sharp(Buffer.from(picture), { density: (72 * px) / SIDE }).resize(px, px);
const smallPng = (picture: string, px: number): Promise<Buffer> =>
  raster(picture, px).png({ palette: true, colours: 16, dither: 0 }).toBuffer();

const square = svg(0.76, 'full');
const files: Record<string, string | Buffer> = {
  'public/icons/icon.svg': svg(0.86, 'cut'),
  'public/icons/icon-192.png': await smallPng(svg(0.76, 'cut'), 192),
  'public/icons/icon-512.png': await smallPng(svg(0.76, 'cut'), 512),
  // A mask may keep only the central circle, 80% across.
  'public/icons/maskable-512.png': await smallPng(svg(0.64, 'full'), 512),
  'public/icons/apple-touch-icon.png': await smallPng(square, 180),

  // A launcher keeps a circle 66 dp across, and the splash screen one of 192 dp.
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: vectorDrawable(108, 0.48, LIME),
  [`${ANDROID}/drawable/splash_mark.xml`]: vectorDrawable(288, 0.42, BOARD),
  [`${ANDROID}/drawable-night/splash_mark.xml`]: vectorDrawable(288, 0.42, LIME),
  [`${ANDROID}/drawable/ic_notification.xml`]: vectorDrawable(24, 1, '#ffffff'),
  'android/play-store-icon.png': await raster(square, 512).ensureAlpha().png().toBuffer(),

  // The App Store refuses an icon with an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: await raster(square, 1024).removeAlpha().png().toBuffer(),
  [`${IOS}/Splash.imageset/light@2x.png`]: await smallPng(svg(1, 'none', BOARD), 240),
  [`${IOS}/Splash.imageset/light@3x.png`]: await smallPng(svg(1, 'none', BOARD), 360),
  [`${IOS}/Splash.imageset/dark@2x.png`]: await smallPng(svg(1, 'none'), 240),
  [`${IOS}/Splash.imageset/dark@3x.png`]: await smallPng(svg(1, 'none'), 360),
};

for (const [path, content] of Object.entries(files)) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
