import { z } from 'zod';
import { CONTENT_STATUSES, DECISIONS, REPORT_REASONS, REPORT_TARGETS } from '../choices';
import { authorSchema } from './accounts';
import { commentSchema } from './comments';
import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { photoSchema, postSchema } from './posts';

const targetSchema = z.object({ targetType: z.enum(REPORT_TARGETS), targetId: idSchema });

export const newReportSchema = targetSchema.extend({ reason: z.enum(REPORT_REASONS) });
export type NewReport = z.input<typeof newReportSchema>;

export const reviewedReportSchema = z
  .object({ code: z.literal('already_reviewed'), message: z.string() })
  .describe("A moderator has dismissed this person's report, and the item has not changed since.");
export type ReviewedReport = z.infer<typeof reviewedReportSchema>;

export const newDecisionSchema = targetSchema.extend({ decision: z.enum(DECISIONS) });
export type NewDecision = z.input<typeof newDecisionSchema>;

export const reportQuerySchema = pageQuerySchema.extend({
  state: z
    .enum(['open', 'actioned'])
    .default('open')
    .describe('`open` awaits review. `actioned` was hidden by a moderator, and can be restored.'),
});

const reportedContentSchema = z.object({
  text: z.string(),
  photos: z.array(photoSchema).describe('Short-lived links, for those that are not public.'),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

const reportedItemSchema = targetSchema.extend({
  postId: idSchema,
  author: authorSchema,
  ...reportedContentSchema.shape,
  reportedEdits: z.array(reportedContentSchema).describe('Later editions that were reported too.'),
  current: reportedContentSchema.nullable().describe('What it holds now, if edited since.'),
  status: z.enum(CONTENT_STATUSES).describe("`deleted`: the post's author has taken it away."),
  reasons: z.array(z.enum(REPORT_REASONS)),
  reportCount: z.int().describe('Reports go with the accounts that made them.'),
  firstReportedAt: timestampSchema,
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

export const reportPageSchema = z.object({
  items: z.array(reportedItemSchema),
  nextCursor: z.string().nullable(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;

export const reportedThreadSchema = z.object({
  post: postSchema,
  comments: z.array(commentSchema).describe('Those nearest to the reported item, oldest first.'),
});
export type ReportedThread = z.infer<typeof reportedThreadSchema>;

export const queueCountsSchema = z.object({
  openReports: z.int().describe('The items that await review, counted up to 100.'),
  submittedProposals: z.int(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const moderationUpdateSchema = targetSchema.extend({
  postId: idSchema,
  change: z.enum(['hidden', 'restored']),
  text: z.string(),
  hidden: postSchema.shape.hidden,
  unread: z.boolean(),
  createdAt: timestampSchema,
});
export type ModerationUpdate = z.infer<typeof moderationUpdateSchema>;

export const moderationUpdateListSchema = z.object({
  updates: z.array(moderationUpdateSchema).describe('Newest first.'),
});
export type ModerationUpdateList = z.infer<typeof moderationUpdateListSchema>;

/** A profile as moderators see it. */
export const moderatedProfileSchema = authorSchema.extend({
  suspended: z.boolean(),
  hideAll: z.boolean(),
});
export type ModeratedProfile = z.infer<typeof moderatedProfileSchema>;

export const moderatedProfileListSchema = z.object({ profiles: z.array(moderatedProfileSchema) });
export type ModeratedProfileList = z.infer<typeof moderatedProfileListSchema>;

export const badgeChangeSchema = z.object({ naturalist: z.boolean() });

export const suspensionChangeSchema = z.object({
  suspended: z.boolean(),
  hideAll: z
    .boolean()
    .optional()
    .describe('Hides its posts, comments, page and avatar photo. Left out, it stays as it is.'),
});
export type SuspensionChange = z.input<typeof suspensionChangeSchema>;
