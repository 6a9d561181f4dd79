// Draws the app's icons. After changing it, run `npx tsx assets/drawIcons.mjs` and commit them.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { palettes } from '../utils/theme.ts';

const { accent, bar } = palettes.dark;

/** A speech bubble whose tail makes it a P, with a reply in its bowl. */
function drawMark({ scale, ground = 'none', radius = 0, color = accent }) {
  const dots = [39, 52, 65].map((x) => `M${x} 38.4a4.6 4.6 0 1 0 0 9.2a4.6 4.6 0 1 0 0-9.2z`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${radius}" fill="${ground}"/>
  <g transform="translate(50 50) scale(${scale}) translate(-52 -50)">
    <path fill="${color}" fill-rule="evenodd" d="M21 43a28 28 0 0 1 28-28h6a28 28 0 0 1 0 56H41L26 84a3 3 0 0 1-5-2.3z${dots.join('')}"/>
  </g>
</svg>
`;
}

const tile = drawMark({ scale: 0.95, ground: bar, radius: 22 });
// Launchers cut these to their own shape, so the mark keeps to the middle.
const square = drawMark({ scale: 0.8, ground: bar });

const pictures = [
  ['assets/icon.png', 1024, square],
  ['assets/adaptiveIcon.png', 1024, drawMark({ scale: 0.58 })],
  ['assets/splash.png', 512, drawMark({ scale: 1.2 })],
  ['assets/notificationIcon.png', 96, drawMark({ scale: 1.2, color: 'white' })],
  ['public/icons/192.png', 192, tile],
  ['public/icons/512.png', 512, tile],
  ['public/icons/maskable.png', 512, square],
];

await writeFile('public/icons/favicon.svg', tile);
for (const [file, size, svg] of pictures) {
  await sharp(Buffer.from(svg), { density: size }).resize(size).png({ palette: true }).toFile(file);
}
