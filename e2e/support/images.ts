import sharp from 'sharp';

import { getStackVariable } from './environment';

const COLORS = ['red', 'green', 'blue'] as const;

type Color = (typeof COLORS)[number];

/** A JPEG file that shows one square of each colour, from left to right. */
export async function createStripedPhoto(
  colors: Color[],
  { size = 1500, isSideways = false } = {},
) {
  const squares = colors.map(
    (color, index) =>
      `<rect x="${index * size}" width="${size}" height="${size}" fill="${color}"/>`,
  );
  const svg = `<svg width="${colors.length * size}" height="${size}">${squares.join('')}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (isSideways) {
    // EXIF orientation 6 tells a viewer to turn the pixels a quarter clockwise.
    image.rotate(-90).withMetadata({ orientation: 6 });
  }
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

/** Returns a stored image's size and the dominant colour of each of ten vertical bands. */
export async function inspectStoredImage(imageUrl: string) {
  const response = await fetch(getStackVariable('SERVER_URL') + imageUrl);
  const image = sharp(await response.arrayBuffer());
  const { width, height } = await image.metadata();
  const pixels = await image.resize(10, 1, { fit: 'fill' }).raw().toBuffer();

  const bands = Array.from({ length: 10 }, (_, index) => {
    const channels = [...pixels.subarray(index * 3, index * 3 + 3)];
    return COLORS[channels.indexOf(Math.max(...channels))];
  });
  return { width, height, bands };
}
