import type { PhotoFiles } from '../outbox/ports';
import type { PhotoPart } from './transfer';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Fetches the code that picking needs, while there is a signal. */
  prefetch(): void;
  /** Asks for access if need be, and gives null when that is refused. May pass the limit. */
  open(source: PhotoSource, limit: number): Promise<Original[] | null>;
  /** What was picked while Android had the app killed. */
  recover(): Promise<Original[]>;
}

export interface PhotoStore extends PhotoFiles {
  /** Both give null for a photo that is gone. */
  uri(name: string): Promise<string | null>;
  part(name: string): Promise<PhotoPart | null>;
}

export interface Size {
  width: number;
  height: number;
}

/** A file as it was picked. */
export interface Original {
  fileName: string | null;
  byteCount: number;
  read(): Promise<ArrayBuffer>;
  /** Decodes no pixels. */
  measure(): Promise<Size>;
  /** EXIF's DateTimeOriginal, such as "2026:05:04 10:11:12". */
  captureTime(): Promise<unknown>;
  /** A copy with these bytes added. */
  withEnding(bytes: Uint8Array<ArrayBuffer>): Promise<Original>;
  /** With an edge, the picture may be decoded at that size rather than whole. */
  decode(edgePixels: number | null): Promise<Picture>;
}

/** An upright picture in memory. */
export interface Picture extends Size {
  /** The result holds no metadata. */
  encode(size: Size, quality: number, mayBeTransparent: boolean): Promise<Encoded>;
  release(): void;
}

export interface Encoded {
  byteCount: number;
  extension: 'jpg' | 'webp';
  keepAs(name: string): Promise<void>;
}
