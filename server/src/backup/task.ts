/** How a command follows long work, and stops it. */
export interface Task {
  signal?: AbortSignal;
  onStep?(words: string): void;
  onProgress?(filesDone: number, fileCount: number): void;
}
