import { z } from 'zod';
import { PROPOSAL_STATES } from '../choices';
import { outingSchema } from './catalog';
import { fieldProblemSchema, idSchema, textSchema, timestampSchema } from './common';

// A draft is saved as it is typed, so these say only what kind of value each field holds.
// The import's rules judge it when it is submitted.
const words = z.string().nullish();
const list = z.array(z.string()).nullish();

export const proposedWaypointSchema = z.object({
  key: z.string().max(40).optional().describe('Tells waypoints apart while they are written.'),
  name: words,
  kind: words,
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  description: words,
  tips: words,
  photos: list,
  eventStart: words,
  eventEnd: words,
});
export type ProposedWaypoint = z.infer<typeof proposedWaypointSchema>;

export const proposedOutingSchema = z.object({
  title: words,
  status: words.describe("Set by the server: the published outing's, or else `draft`."),
  authorName: words.describe("Set by the server: the author's display name."),
  summary: words,
  credit: words,
  cover: words.describe('Like every picture here, the URL of one of your own uploads.'),
  area: words,
  activities: list,
  durationMinutes: z.number().nullish(),
  distanceKm: z.number().nullish().describe("Left out, it is the route's length."),
  species: list,
  waypoints: z.array(proposedWaypointSchema).nullish(),
  route: outingSchema.shape.routeLine.nullish(),
});
export type ProposedOuting = z.infer<typeof proposedOutingSchema>;

export const revisionSchema = z.int().min(0);

export const proposalSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  state: z.enum(PROPOSAL_STATES),
  outing: proposedOutingSchema.describe("The import's fields, complete or not."),
  note: z.string().nullable().describe('Why a moderator returned it. Stays until it is published.'),
  outingId: idSchema.nullable().describe('Set once it has been published.'),
  revision: revisionSchema.describe('Rises with every change to `outing`.'),
  updatedAt: timestampSchema,
  problems: z.array(fieldProblemSchema).describe('What must be mended before it is submitted.'),
  photoLinks: z
    .record(z.string(), z.string())
    .describe("By each picture's URL, a link that shows it for 15 minutes."),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const proposalListSchema = z.object({
  proposals: z.array(proposalSchema.omit({ problems: true })),
});
export type ProposalList = z.infer<typeof proposalListSchema>;
export type ListedProposal = ProposalList['proposals'][number];

export const proposalDecisionSchema = z.object({
  decision: z.enum(['publish', 'return']),
  note: textSchema({ subject: 'A note', min: 0, max: 2000 }).nullish(),
  revision: revisionSchema
    .optional()
    .describe('The one that you read. Needed once the author has taken the proposal back.'),
});
export type ProposalDecision = z.infer<typeof proposalDecisionSchema>;

export const authoredOutingListSchema = z.object({
  outings: z.array(outingSchema.pick({ id: true, title: true, authorName: true, coverUrl: true })),
});
export type AuthoredOutingList = z.infer<typeof authoredOutingListSchema>;
