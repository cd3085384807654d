import sharp from 'sharp';
import { expect } from 'vitest';

export async function colorAt(picture: Buffer, left = 5, top = 5): Promise<number[]> {
  const pixel = sharp(picture, { ignoreIcc: true }).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

/** Matches a color, give or take what lossy compression does. */
export const near = (...color: number[]): unknown[] =>
  color.map((value) => expect.toSatisfy((found: number) => Math.abs(found - value) <= 8));
