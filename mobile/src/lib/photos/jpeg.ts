const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

export const JPEG_END = Uint8Array.of(MARKER, END_OF_IMAGE);

/**
 * Whether the main picture has its end marker. The file's last bytes do not tell: a motion photo
 * has a video after it, and the thumbnail in the header has a marker of its own.
 */
export function hasEndMarker(jpeg: Uint8Array): boolean {
  let at = 2;
  while (jpeg[at] === MARKER && jpeg[at + 1] !== START_OF_SCAN) {
    const isPadding = jpeg[at + 1] === MARKER;
    at += isPadding ? 1 : 2 + (jpeg[at + 2] ?? 0) * 256 + (jpeg[at + 3] ?? 0);
  }
  for (at = jpeg.indexOf(MARKER, at); at >= 0; at = jpeg.indexOf(MARKER, at + 1)) {
    if (jpeg[at + 1] === END_OF_IMAGE) return true;
  }
  return false;
}
