import type { Storage } from '../../db/storage';
import type { ReplacedData } from './replaced';

/** Makes one kind of later change again in the restored data, and gives how many it made. */
export type Step = (restored: Storage, replaced: ReplacedData) => Promise<number>;
