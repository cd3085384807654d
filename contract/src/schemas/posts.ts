import { z } from 'zod';
import { CONTENT_STATUSES, FEED_FILTERS, OUTING_STATUSES, REPORT_REASONS } from '../choices';
import { LIMITS } from '../limits';
import { TEXT_RULES } from '../text';
import { authorSchema } from './accounts';
import { editionSchema, idSchema, pageQuerySchema, textSchema, timestampSchema } from './common';

export const photoSchema = z.object({
  url: z.string().describe("Like every URL of a picture, a path from the server's root."),
  cardUrl: z.string().describe('Sized for the full width of a feed card.'),
  thumbUrl: z.string().describe('Sized for half the width of a feed card.'),
  width: z.int(),
  height: z.int(),
  color: z.string().describe('Its main colour as #rrggbb, shown while it loads.'),
  description: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const uploadResultSchema = z.object({ urls: z.array(z.string()) });
export type UploadResult = z.infer<typeof uploadResultSchema>;

const speciesLabelSchema = z.object({ id: idSchema, commonName: z.string() });
export type SpeciesLabel = z.infer<typeof speciesLabelSchema>;

/** The fields that posts and comments share. */
export const contributionSchema = z.object({
  id: idSchema,
  sequence: z.int().describe('Rises in the order in which the server took them.'),
  profileId: idSchema,
  author: authorSchema,
  text: z.string(),
  speciesTagId: idSchema.nullable(),
  species: speciesLabelSchema.nullable(),
  status: z.enum(CONTENT_STATUSES).describe('Only its author is sent a hidden one.'),
  hidden: z
    .object({ by: z.enum(['reports', 'moderator']), reasons: z.array(z.enum(REPORT_REASONS)) })
    .nullable(),
  submissionKey: z.string().nullable().describe('Its Idempotency-Key, for its author only.'),
  edition: z.int(),
  createdAt: timestampSchema,
});

export const postSchema = contributionSchema.extend({
  revision: z.int().describe('Rises with every change, so that a late copy can be told apart.'),
  outingId: idSchema.nullable(),
  outing: z.object({ id: idSchema, title: z.string(), status: z.enum(OUTING_STATUSES) }).nullable(),
  photoUrls: z.array(z.string()),
  photos: z.array(photoSchema),
  isQuestion: z.boolean(),
  answer: z.object({ commentId: idSchema, author: authorSchema, text: z.string() }).nullable(),
  hasNaturalist: z.boolean().describe('Its author, or that of a visible comment, has the badge.'),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  writtenAt: timestampSchema.nullable().describe('Set when over an hour before createdAt.'),
});
export type Post = z.infer<typeof postSchema>;

export const newPostSchema = z.object({
  text: textSchema(TEXT_RULES.post),
  photoUrls: z
    .array(z.string().max(300))
    .max(LIMITS.photosPerPost, `A post can have at most ${LIMITS.photosPerPost} photos.`)
    .default([]),
  photoDescriptions: z
    .array(textSchema(TEXT_RULES.photoDescription))
    .max(LIMITS.photosPerPost)
    .default([])
    .describe('In the order of photoUrls.'),
  isQuestion: z.boolean().default(false),
  outingId: idSchema.nullish(),
  speciesTagId: idSchema.nullish(),
  writtenAt: timestampSchema.optional(),
  edition: editionSchema.default(0),
});
export type NewPost = z.input<typeof newPostSchema>;

export const feedQuerySchema = pageQuerySchema.extend({
  filter: z.enum(FEED_FILTERS).default('all'),
  outingId: idSchema.optional(),
  speciesTagId: idSchema.optional(),
});
/** Which posts a feed holds. */
export type FeedScope = Omit<z.infer<typeof feedQuerySchema>, 'cursor' | 'limit'>;

export const feedPageSchema = z.object({
  posts: z.array(postSchema),
  nextCursor: z.string().nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const likeWishSchema = z.object({
  liked: z.boolean(),
  tap: z
    .object({ device: z.string().regex(/^[\w-]{1,40}$/), number: z.int().min(0) })
    .optional()
    .describe('A tap numbered no higher than the last from the same device changes nothing.'),
});
export type LikeWish = z.input<typeof likeWishSchema>;

export const likeResultSchema = postSchema.pick({ liked: true, likeCount: true, revision: true });
export type LikeResult = z.infer<typeof likeResultSchema>;
