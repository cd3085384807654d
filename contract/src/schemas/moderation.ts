import { z } from 'zod';
import { DECISIONS, REPORT_REASONS, REPORT_TARGETS } from '../choices';
import { authorSchema } from './accounts';
import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { photoSchema } from './posts';

const targetSchema = z.object({ targetType: z.enum(REPORT_TARGETS), targetId: idSchema });

export const newReportSchema = targetSchema.extend({ reason: z.enum(REPORT_REASONS) });
export type NewReport = z.input<typeof newReportSchema>;

export const newDecisionSchema = targetSchema.extend({ decision: z.enum(DECISIONS) });
export type NewDecision = z.input<typeof newDecisionSchema>;

export const reportQuerySchema = pageQuerySchema.extend({
  state: z
    .enum(['open', 'actioned'])
    .default('open')
    .describe('`open` awaits review. `actioned` was hidden by a moderator, and can be restored.'),
});

const reportedItemSchema = targetSchema.extend({
  postId: idSchema,
  author: authorSchema,
  text: z.string(),
  photos: z.array(photoSchema).describe('Short-lived links when the post is hidden.'),
  status: z.enum(['visible', 'hidden']),
  reasons: z.array(z.enum(REPORT_REASONS)),
  reportCount: z.int(),
  firstReportedAt: timestampSchema,
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

export const reportPageSchema = z.object({
  items: z.array(reportedItemSchema),
  nextCursor: z.string().nullable(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;

export const badgeChangeSchema = z.object({ naturalist: z.boolean() });
