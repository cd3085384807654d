import type { PhotoFiles } from '../outbox/ports';
import type { PhotoPart } from './transfer';

export type PhotoSource = 'camera' | 'library';

/** `blocked`: refused, and the system will not ask again. */
export type Access = 'granted' | 'askable' | 'blocked';

export interface PhotoPicker {
  access(source: PhotoSource): Promise<Access>;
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
  readHead(length: number): Promise<Uint8Array>;
  decode(): Promise<Picture>;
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
