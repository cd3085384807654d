import { z } from 'zod';
import { TEXT_RULES } from '../text';
import { editionSchema, idSchema, textSchema } from './common';
import { contributionSchema } from './posts';

export const commentSchema = contributionSchema.extend({ postId: idSchema, isAnswer: z.boolean() });
export type Comment = z.infer<typeof commentSchema>;

export const newCommentSchema = z.object({
  postId: idSchema,
  text: textSchema(TEXT_RULES.comment),
  isAnswer: z.boolean().default(true).describe("Counts for a naturalist, on another's question."),
  speciesTagId: idSchema.nullish().describe('With an answer: tags a post that has no tag yet.'),
  edition: editionSchema.default(0),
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
