import { z } from 'zod';
import { PROPOSAL_STATES } from '../choices';
import { OUTING_LIMITS } from '../limits';
import { withThousands } from '../text';
import { outingSchema } from './catalog';
import { fieldProblemSchema, idSchema, textSchema, timestampSchema } from './common';

// A draft is saved as it is typed, so these say only what kind of value each field holds.
// The import's rules judge it when it is submitted.
const words = z.string().nullish();

function upTo<Item extends z.ZodType>(
  most: number,
  what: string,
  item: Item,
): z.ZodOptional<z.ZodNullable<z.ZodArray<Item>>> {
  const message = `Give the ${what} as a list of at most ${withThousands(most)}.`;
  return z.array(item, message).max(most, message).nullish();
}

const namingSlips: z.core.$ZodObjectParams = {
  error: (issue) =>
    issue.code === 'unrecognized_keys'
      ? `There is no field named ${JSON.stringify(issue.keys[0])}.`
      : undefined,
};

export const proposedWaypointSchema = z.strictObject(
  {
    key: z.string().max(40).optional().describe('Tells waypoints apart while they are written.'),
    name: words,
    kind: words,
    lat: z.number().nullish(),
    lng: z.number().nullish(),
    description: words,
    tips: words,
    photos: upTo(OUTING_LIMITS.photosPerWaypoint, "waypoint's photos", z.string()),
    eventStart: words,
    eventEnd: words,
  },
  namingSlips,
);
export type ProposedWaypoint = z.infer<typeof proposedWaypointSchema>;

export const proposedOutingSchema = z.strictObject(
  {
    title: words,
    status: words.describe("Set by the server: the published outing's, or else `draft`."),
    authorName: words.describe("Set by the server: the author's display name."),
    summary: words,
    credit: words,
    cover: words.describe('Like every picture here, the URL of one of your own uploads.'),
    area: words,
    activities: upTo(20, 'activities', z.string()),
    durationMinutes: z.number().nullish(),
    distanceKm: z.number().nullish().describe("Left out, it is the route's length."),
    species: upTo(OUTING_LIMITS.species, 'species', z.string()),
    waypoints: upTo(OUTING_LIMITS.waypoints, 'waypoints', proposedWaypointSchema),
    route: upTo(OUTING_LIMITS.routePoints, "route's points", outingSchema.shape.routeLine.element),
  },
  namingSlips,
);
export type ProposedOuting = z.infer<typeof proposedOutingSchema>;

const revisionSchema = z.int().min(0);

export const newProposalSchema = z.object({ outing: proposedOutingSchema });

export const proposalChangeSchema = newProposalSchema.extend({
  revision: revisionSchema
    .optional()
    .describe('The one that the change began from. A change since then is 409 `edit_conflict`.'),
});
export type ProposalChange = z.infer<typeof proposalChangeSchema>;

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
