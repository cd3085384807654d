import { GpxProblem, readGpx, type GpxContent } from '@nature-guide/contract/gpx';

/** A problem's words follow the file's name. */
export type GpxReading = GpxContent | { problem: string };

const answer = (reading: GpxReading): void => postMessage(reading);

addEventListener('message', ({ data: file }: MessageEvent<File>) =>
  readGpx(file).then(answer, (error: unknown) =>
    error instanceof GpxProblem ? answer({ problem: error.message }) : reportError(error),
  ),
);
