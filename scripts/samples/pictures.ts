import sharp from 'sharp';
import type { TestDevice } from '@/services/testing/TestDevice';

const SIZE = { width: 640, height: 400 };

const LAKE = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400">
  <rect width="640" height="400" fill="#f6c177"/>
  <circle cx="450" cy="170" r="56" fill="#fff4d6"/>
  <path d="M0 280 140 110 260 230 350 160 520 280Z" fill="#56718a"/>
  <path d="M300 280 500 200 640 250V280Z" fill="#3d566e"/>
  <rect y="280" width="640" height="120" fill="#2a7f8f"/>
  <path d="M400 310h100M420 335h60M435 360h30" stroke="#fff4d6" stroke-width="6"/>
</svg>`;

export async function sendPicture({ session }: TestDevice, roomId: string): Promise<void> {
  const png = await sharp(Buffer.from(LAKE)).png({ palette: true }).toBuffer();
  await session.media.attachments.send(roomId, {
    ...SIZE,
    kind: 'image',
    name: 'lake.png',
    mimetype: 'image/png',
    blob: new Blob([new Uint8Array(png)]),
  });
}
