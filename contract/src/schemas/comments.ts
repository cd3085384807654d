import { z } from 'zod';
import { LIMITS } from '../limits';
import { TEXT_RULES } from '../text';
import { editSchema, idSchema, pageQuerySchema, textSchema } from './common';
import { contributionSchema, newPostSchema } from './posts';

export const commentSchema = contributionSchema.extend({ postId: idSchema, isAnswer: z.boolean() });
export type Comment = z.infer<typeof commentSchema>;

export const newCommentSchema = editSchema.extend({
  postId: idSchema,
  text: textSchema(TEXT_RULES.comment),
  photoUrls: z
    .array(z.string().max(300))
    .max(LIMITS.photosPerComment, `A comment can have at most ${LIMITS.photosPerComment} photos.`)
    .default([]),
  photoDescriptions: newPostSchema.shape.photoDescriptions,
  isAnswer: z.boolean().default(true).describe("Counts for a naturalist, on another's question."),
  speciesTagId: idSchema
    .nullish()
    .describe("A naturalist's naming: with an answer, or on another's plain post."),
});
export type NewComment = z.input<typeof newCommentSchema>;

export const threadQuerySchema = pageQuerySchema.extend({
  from: z.coerce.number().int().min(0).default(0).describe('The `sequence` at which to begin.'),
});

export const commentPageSchema = z.object({
  comments: z.array(commentSchema).describe('Oldest first.'),
  nextCursor: z.string().nullable(),
  nextSequence: z.int().nullable().describe('That of the comment after this page.'),
});
export type CommentPage = z.infer<typeof commentPageSchema>;

const replySchema = z.object({
  comment: commentSchema,
  post: z.object({
    id: idSchema,
    text: z.string(),
    thumbUrl: z.string().nullable(),
    isMine: z.boolean(),
  }),
  unread: z.boolean(),
});
export type Reply = z.infer<typeof replySchema>;

export const replyQuerySchema = pageQuerySchema.extend({
  by: z
    .enum(['reply', 'post'])
    .default('reply')
    .describe('A page of posts holds the three newest replies to each, and its first unread one.'),
});

export const readMarkSchema = z.object({
  postId: idSchema.optional().describe('Left out, it marks every post.'),
  through: z.int().min(0).optional().describe('Replies with a later `sequence` stay unread.'),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

export const unreadRepliesSchema = z.object({ unreadCount: z.int() });
export type UnreadReplies = z.infer<typeof unreadRepliesSchema>;

export const replyPageSchema = unreadRepliesSchema.extend({
  replies: z.array(replySchema).describe('Newest first.'),
  nextCursor: z.string().nullable(),
});
export type ReplyPage = z.infer<typeof replyPageSchema>;
