import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Settings } from '../config/settings';
import type { Storage } from '../db/storage';
import type { Limits } from './limits';

/** What a running server's routes work with. */
export interface Context extends Storage {
  settings: Settings;
  limits: Limits;
}

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;
