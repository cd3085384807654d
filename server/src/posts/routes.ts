import {
  commentPageSchema,
  commentSchema,
  feedPageSchema,
  feedQuerySchema,
  idParamsSchema,
  likeResultSchema,
  likeWishSchema,
  namingListSchema,
  newCommentSchema,
  newPostSchema,
  openQuestionsSchema,
  postSchema,
  readMarkSchema,
  replyPageSchema,
  replyQuerySchema,
  submissionKeySchema,
  threadQuerySchema,
  unreadRepliesSchema,
} from '@nature-guide/contract/schemas';
import { z } from 'zod';
import { readSpecies } from '../catalog/queries';
import { untilCatalogChanges } from '../catalog/snapshot';
import { accountOf, viewerIdOf } from '../http/access';
import { sendEncoded } from '../http/compression';
import type { Routes } from '../http/context';
import { NO_CONTENT } from '../http/openapi';
import { countOpenQuestions, readNamings } from './answers';
import { readThread } from './comment-query';
import { deleteComment, deletePost, withdraw } from './deletion';
import { FeedReader } from './first-pages';
import { setLike } from './likes';
import { requirePost } from './post-query';
import { markRepliesRead, readReplies } from './replies';
import { searchFeed } from './search';
import { submitComment } from './submit-comment';
import { submitPost } from './submit-post';

const tags = ['Stream'];
const config = { access: 'account' } as const;
const evenWhileSuspended = { ...config, whileSuspended: true } as const;
const params = idParamsSchema;
const headers = z.object({ 'idempotency-key': submissionKeySchema.optional() });

export const postRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const feeds = new FeedReader(db);
  const currentSpecies = untilCatalogChanges(db, readSpecies);

  app.get(
    '/posts',
    {
      schema: {
        summary: 'A page of a feed',
        tags,
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    async (request, reply) => {
      const page = request.query.q?.trim()
        ? await searchFeed(db, viewerIdOf(request), request.query, await currentSpecies())
        : await feeds.read(viewerIdOf(request), request.query);
      return 'posts' in page ? page : sendEncoded(reply, page);
    },
  );

  app.post(
    '/posts',
    {
      config,
      schema: {
        summary: 'Post, or repeat or edit a post by its key',
        tags,
        headers,
        body: newPostSchema,
        response: { 200: postSchema, 201: postSchema },
      },
    },
    async (request, reply) => {
      const key = request.headers['idempotency-key'];
      const sent = await submitPost(context, accountOf(request).id, request.body, { key });
      return reply.code(sent.isNew ? 201 : 200).send(sent.item);
    },
  );

  app.get(
    '/posts/:id',
    { schema: { summary: 'A post', tags, params, response: { 200: postSchema } } },
    (request) => requirePost(db, request.params.id, viewerIdOf(request)),
  );

  app.delete(
    '/posts/:id',
    {
      config: evenWhileSuspended,
      schema: { summary: 'Delete my post', tags, params, response: { 200: postSchema } },
    },
    (request) => deletePost(context, accountOf(request).id, request.params.id),
  );

  app.post(
    '/posts/:id/like',
    {
      config,
      schema: {
        summary: 'Set my like, or toggle it when `liked` is left out',
        tags,
        params,
        body: likeWishSchema.partial().nullish(),
        response: { 200: likeResultSchema },
      },
    },
    (request) => setLike(context, accountOf(request).id, request.params.id, request.body ?? {}),
  );

  app.get(
    '/posts/:id/comments',
    {
      schema: {
        summary: "A page of a post's comments",
        tags,
        params,
        querystring: threadQuerySchema,
        response: { 200: commentPageSchema },
      },
    },
    (request) => readThread(db, request.params.id, viewerIdOf(request), request.query),
  );

  app.get(
    '/posts/:id/namings',
    {
      schema: {
        summary: 'Who names which species on a post',
        tags,
        params,
        response: { 200: namingListSchema },
      },
    },
    async (request) => {
      const { id } = await requirePost(db, request.params.id, viewerIdOf(request));
      return readNamings(db, id, viewerIdOf(request));
    },
  );

  app.get(
    '/questions/open',
    {
      schema: {
        summary: 'How many questions need an answer',
        tags,
        response: { 200: openQuestionsSchema },
      },
    },
    (request) => countOpenQuestions(db, viewerIdOf(request)),
  );

  app.post(
    '/comments',
    {
      config,
      schema: {
        summary: 'Comment, or repeat or edit a comment by its key',
        tags,
        headers,
        body: newCommentSchema,
        response: { 200: commentSchema, 201: commentSchema },
      },
    },
    async (request, reply) => {
      const key = request.headers['idempotency-key'];
      const sent = await submitComment(context, accountOf(request).id, request.body, { key });
      return reply.code(sent.isNew ? 201 : 200).send(sent.item);
    },
  );

  app.delete(
    '/comments/:id',
    {
      config: evenWhileSuspended,
      schema: {
        summary: 'Delete my comment, or one on my post',
        tags,
        params,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await deleteComment(context, accountOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/submissions/:key',
    {
      config: evenWhileSuspended,
      schema: {
        summary: 'Withdraw what I sent with a key, whether or not it has arrived',
        tags,
        params: z.object({ key: submissionKeySchema }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await withdraw(context, accountOf(request).id, request.params.key);
      return reply.code(204).send();
    },
  );

  app.get(
    '/replies',
    {
      config,
      schema: {
        summary: 'A page of the replies to me',
        tags,
        querystring: replyQuerySchema,
        response: { 200: replyPageSchema },
      },
    },
    (request) => readReplies(db, accountOf(request).id, request.query),
  );

  app.post(
    '/replies/read',
    {
      config: evenWhileSuspended,
      schema: {
        summary: "Mark a post's replies as read, or with no post all of them",
        tags,
        body: readMarkSchema.nullish(),
        response: { 200: unreadRepliesSchema },
      },
    },
    (request) =>
      markRepliesRead(context, accountOf(request).id, request.body?.postId, request.body?.through),
  );
};
