import { z } from 'zod';
import { PROPOSAL_STATES } from '../choices';
import { idSchema } from './common';

export const proposalSchema = z.object({
  id: idSchema,
  state: z.enum(PROPOSAL_STATES),
  outing: z.record(z.string(), z.unknown()).describe("The import's fields, complete or not."),
  note: z.string().nullable().describe('Why a moderator returned it.'),
  outingId: idSchema.nullable().describe('Set once it has been published.'),
  revision: z.int().describe('Rises with every change.'),
});
export type Proposal = z.infer<typeof proposalSchema>;
