import { z } from 'zod';
import { LIMITS } from '../limits';
import { MAX_SEARCH_LENGTH } from '../search';
import { textProblem, tidyText, type TextRule } from '../text';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });

export function textSchema(rule: TextRule): z.ZodString {
  return z
    .string()
    .superRefine((text, context) => {
      const message = textProblem(text, rule);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .overwrite(tidyText)
    .describe(`${rule.min} to ${rule.max} characters as a person counts them, after trimming.`);
}

export const searchSchema = z
  .string()
  .max(MAX_SEARCH_LENGTH, `A search can have at most ${MAX_SEARCH_LENGTH} characters.`);

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
});

export const submissionKeySchema = z
  .string()
  .regex(/^[!-~]{1,200}$/, 'An Idempotency-Key is 1 to 200 visible ASCII characters.');

export const deviceIdSchema = z.string().regex(/^[\w-]{1,40}$/);

const editionSchema = z.int().min(0).max(1_000_000);

/** What makes a post or a comment, sent again with its key, an edit. */
export const editSchema = z.object({
  edition: editionSchema
    .default(0)
    .describe('A repeat of a key with a higher edition replaces the content in place.'),
  baseEdition: editionSchema
    .optional()
    .describe('The edition that the edit began from. A change since then is 409 `edit_conflict`.'),
  device: deviceIdSchema.optional().describe("A device's own earlier edits are no conflict."),
});

export const fieldProblemSchema = z.object({
  field: z.string().describe('Such as `waypoints[0].name`.'),
  message: z.string(),
});
export type FieldProblem = z.infer<typeof fieldProblemSchema>;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show to a person.'),
  retryAt: timestampSchema.optional().describe('With a 429: when the limit lifts.'),
  edition: z.int().optional().describe('With `edit_conflict`: the edition that the server has.'),
  isBlocked: z.literal(true).optional().describe("With a post's 404: you have blocked its author."),
  missingPhotoUrls: z
    .array(z.string())
    .optional()
    .describe('With `photos_missing`: the photos to upload again.'),
  isDeleted: z.literal(true).optional().describe("With a profile's 404: its account was deleted."),
  problems: z.array(fieldProblemSchema).optional().describe('With `incomplete_outing`.'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
