const MARKER = 0xff;
const SEQUENTIAL_FRAMES = [0xc0, 0xc1];
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = Buffer.of(MARKER, 0xd9);
/** How a sequential scan's header ends: coefficients 0 to 63, at full precision. */
const WHOLE_SCAN = Buffer.of(0, 63, 0);

/**
 * Gives a copy without the two slips that cameras make and viewers overlook: a missing end marker,
 * and the zeros that some Samsung phones leave in the scan's header.
 */
export function mendJpeg(file: Buffer): Buffer {
  const mended = Buffer.concat([file, END_OF_IMAGE]);
  let isSequential = false;
  for (let at = 2; file[at] === MARKER && at + 4 <= file.length;) {
    const kind = file.readUInt8(at + 1);
    const isPadding = kind === MARKER;
    at += isPadding ? 1 : 2 + file.readUInt16BE(at + 2);
    isSequential ||= SEQUENTIAL_FRAMES.includes(kind);
    if (kind !== START_OF_SCAN) continue;
    if (isSequential) WHOLE_SCAN.copy(mended, at - WHOLE_SCAN.length);
    break;
  }
  return mended;
}
