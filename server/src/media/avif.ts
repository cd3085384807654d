const COLOR_BOX = 'colrnclx';
// Code points of ITU-T H.273: BT.2020 and the two P3s; PQ and HLG.
const WIDE_PRIMARIES = [9, 11, 12];
const HDR_TRANSFERS = [16, 18];

/** sharp neither reports nor applies this box. The first is the picture's own; a gain map's follows. */
export function hasWideColor(avif: Buffer): boolean {
  const at = avif.indexOf(COLOR_BOX) + COLOR_BOX.length;
  if (at < COLOR_BOX.length || at + 4 > avif.length) return false;
  return (
    WIDE_PRIMARIES.includes(avif.readUInt16BE(at)) ||
    HDR_TRANSFERS.includes(avif.readUInt16BE(at + 2))
  );
}
