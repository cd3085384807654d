import { z } from 'zod';
import { LIMITS } from '../limits';
import { TEXT_RULES } from '../text';
import { editSchema, idSchema, textSchema } from './common';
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

export const commentPageSchema = z.object({
  comments: z.array(commentSchema).describe('Oldest first.'),
  nextCursor: z.string().nullable(),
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

export const unreadRepliesSchema = z.object({ unreadCount: z.int() });
export type UnreadReplies = z.infer<typeof unreadRepliesSchema>;

export const replyPageSchema = unreadRepliesSchema.extend({
  replies: z.array(replySchema).describe('Newest first.'),
  nextCursor: z.string().nullable(),
});
export type ReplyPage = z.infer<typeof replyPageSchema>;
