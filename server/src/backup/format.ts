import { z } from 'zod';

/** A backup is a tar file of these, and of the photos under media/. */
export const MANIFEST_FILE = 'backup.json';
export const POSTGRES_DUMP_FILE = 'postgres.dump';

export const BACKUP_VERSION = 1;

export const manifestSchema = z.object({
  version: z.int(),
  engine: z.enum(['sqlite', 'postgres']),
  schemaVersion: z.int(),
  createdAt: z.string(),
  /** Tells a whole backup from one that was cut short between two files. */
  fileCount: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;
