import { z } from 'zod';
import {
  CONTENT_STATUSES,
  FEED_FILTERS,
  OUTING_STATUSES,
  REPORT_REASONS,
  SPECIES_GROUPS,
} from '../choices';
import { LIMITS } from '../limits';
import { TEXT_RULES } from '../text';
import { authorSchema } from './accounts';
import {
  deviceIdSchema,
  editSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
  textSchema,
  timestampSchema,
} from './common';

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

export const speciesLabelSchema = z.object({
  id: idSchema,
  commonName: z.string(),
  group: z.enum(SPECIES_GROUPS),
});
export type SpeciesLabel = z.infer<typeof speciesLabelSchema>;

/** The fields that posts and comments share. */
export const contributionSchema = z.object({
  id: idSchema,
  sequence: z.int().describe('Rises in the order in which the server took them.'),
  profileId: idSchema,
  author: authorSchema,
  text: z.string(),
  photoUrls: z.array(z.string()),
  photos: z.array(photoSchema),
  speciesTagId: idSchema.nullable(),
  species: speciesLabelSchema.nullable(),
  status: z.enum(CONTENT_STATUSES).describe('Only its author is sent a hidden one.'),
  hidden: z
    .object({
      by: z.enum(['reports', 'moderator', 'suspension']),
      reasons: z.array(z.enum(REPORT_REASONS)),
    })
    .nullable(),
  submissionKey: z.string().nullable().describe('Its Idempotency-Key, for its author only.'),
  edition: z.int(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});

const answerSchema = z.object({ commentId: idSchema, author: authorSchema, text: z.string() });
export type PostAnswer = z.infer<typeof answerSchema>;

export const postSchema = contributionSchema.extend({
  revision: z.int().describe('Rises with every change, so that a late copy can be told apart.'),
  outingId: idSchema.nullable(),
  outing: z.object({ id: idSchema, title: z.string(), status: z.enum(OUTING_STATUSES) }).nullable(),
  hidePlace: z.boolean().describe('Only its author is sent its outing.'),
  seenOn: z.iso.date().describe("The region's day of the sighting."),
  isQuestion: z.boolean(),
  isAnswered: z.boolean().describe('The same for every reader, whoever they have blocked.'),
  answer: answerSchema.nullable(),
  latestAnswer: answerSchema.nullable().describe('The newest later answer that names no species.'),
  answerCount: z.int().describe('All its visible answers.'),
  authorSpecies: speciesLabelSchema.nullable().describe("Its author's tag, which namings outrank."),
  namingCount: z.int().describe('The naturalists who name a species.'),
  agreeCount: z.int().describe('Those of them who name `species`.'),
  isDisputed: z.boolean().describe('The namings differ. In a tie, `species` is null.'),
  answeredEarlierPhotos: z
    .boolean()
    .describe('A photo that was answered or named has been removed.'),
  needsEatingCaution: z
    .boolean()
    .describe('It has an answer or a naming, and is about a fungus, a plant or eating.'),
  hasNaturalist: z.boolean().describe('Its author, or that of a visible comment, has the badge.'),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  writtenAt: timestampSchema.nullable().describe('Set when over an hour before createdAt.'),
});
export type Post = z.infer<typeof postSchema>;

export type PostCounts = { postId: string } & Pick<Post, 'likeCount' | 'commentCount' | 'revision'>;

export const namingListSchema = z.object({
  namings: z
    .array(
      z.object({
        species: speciesLabelSchema,
        commentId: idSchema,
        author: authorSchema.nullable().describe('Null for someone whom the reader has blocked.'),
      }),
    )
    .describe("Each naturalist's latest, oldest first."),
});
export type NamingList = z.infer<typeof namingListSchema>;

export const openQuestionsSchema = z.object({ count: z.int() });
export type OpenQuestions = z.infer<typeof openQuestionsSchema>;

export const newPostSchema = editSchema.extend({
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
  seenOn: z.iso
    .date()
    .refine((day) => day >= '1900', 'That day is too long ago. Please pick a later one.')
    .optional()
    .describe(
      'By default the day of writing. A day in the future becomes today. An edit that omits it keeps it.',
    ),
  hidePlace: z
    .boolean()
    .optional()
    .describe('A sensitive species sets it. An edit that omits it keeps it.'),
});
export type NewPost = z.input<typeof newPostSchema>;

export const feedQuerySchema = pageQuerySchema.extend({
  filter: z.enum(FEED_FILTERS).default('all'),
  outingId: idSchema.optional(),
  speciesTagId: idSchema.optional(),
  profileId: idSchema.optional(),
  q: searchSchema.optional().describe('Words to find in the text, the answers or the species.'),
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
    .object({ device: deviceIdSchema, number: z.int().min(0) })
    .optional()
    .describe('A tap numbered no higher than the last from the same device changes nothing.'),
});
export type LikeWish = z.input<typeof likeWishSchema>;

export const likeResultSchema = postSchema.pick({ liked: true, likeCount: true, revision: true });
export type LikeResult = z.infer<typeof likeResultSchema>;
