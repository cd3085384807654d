const SLOW_FRAME_MS = 50;
const QUICK_FRAMES = 3;
const LONGEST_WAIT_MS = 2000;

/** Resolves once what is being drawn is on screen, as a few quick frames in a row show. */
export async function afterDrawing(): Promise<void> {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  for (let quick = 0; quick < QUICK_FRAMES && Date.now() < deadline;) {
    const start = Date.now();
    await new Promise(requestAnimationFrame);
    quick = Date.now() - start < SLOW_FRAME_MS ? quick + 1 : 0;
  }
}
