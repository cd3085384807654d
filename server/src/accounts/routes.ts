import { AUTHOR_PAGES, type AppConfig } from '@nature-guide/contract';
import {
  appConfigSchema,
  authorSchema,
  idParamsSchema,
  profileChangesSchema,
  profileSchema,
  signInChallengeSchema,
  signInProofSchema,
  signInResultSchema,
} from '@nature-guide/contract/schemas';
import type { FastifyRequest } from 'fastify';
import { accountOf } from '../http/access';
import { spendAllowance } from '../http/allowances';
import type { Routes } from '../http/context';
import { NO_CONTENT } from '../http/openapi';
import { deleteAccount } from './deletion';
import { createIdentityProvider } from './identity';
import { changeProfile, requireAuthor, requireProfile } from './profiles';
import { digest, endSession } from './sessions';
import { newChallenge, signIn } from './sign-in';

const tags = ['Accounts'];

export const accountRoutes: Routes = async (app, { context }) => {
  const { db, write, settings, limits } = context;
  const provider = createIdentityProvider(settings);
  const countSignInCall = ({ ip }: FastifyRequest): Promise<void> =>
    write((tx) =>
      spendAllowance(tx, { action: 'signInCallsPerMinute', holder: digest(ip), limits }),
    );

  app.get(
    '/config',
    { schema: { summary: "The app's settings", tags, response: { 200: appConfigSchema } } },
    async (): Promise<AppConfig> => ({
      region: settings.region,
      publicUrl: settings.publicUrl,
      signIn: {
        clientId: settings.googleClientId,
        authorizationEndpoint: await provider.authorizationEndpoint(),
        redirectUri: `${settings.publicUrl}/auth/callback`,
      },
      mapboxToken: settings.mapboxToken,
      mapboxPhoneToken: settings.mapboxPhoneToken,
      authorSiteUrl: settings.authorSiteUrl ?? settings.publicUrl + AUTHOR_PAGES.home,
      contactEmail: settings.contactEmail ?? null,
      isDemo: settings.isDemo,
    }),
  );

  app.post(
    '/auth/start',
    {
      config: { access: 'anonymous' },
      preHandler: countSignInCall,
      schema: { summary: 'Begin signing in', tags, response: { 200: signInChallengeSchema } },
    },
    async () => newChallenge(),
  );

  app.post(
    '/auth/google',
    {
      config: { access: 'anonymous' },
      preHandler: countSignInCall,
      schema: {
        summary: 'Exchange an ID token for a session token',
        tags,
        body: signInProofSchema,
        response: { 200: signInResultSchema },
      },
    },
    ({ body }) => signIn(context, provider, body),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'account', whileSuspended: true },
      schema: { summary: 'End this token', tags, response: NO_CONTENT },
    },
    async (request, reply) => {
      await endSession(context, accountOf(request).tokenHash);
      return reply.code(204).send();
    },
  );

  const response = { 200: profileSchema };

  app.get(
    '/me',
    { config: { access: 'account' }, schema: { summary: 'My profile', tags, response } },
    (request) => requireProfile(db, accountOf(request).id),
  );

  app.patch(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Change my name or avatar', tags, body: profileChangesSchema, response },
    },
    (request) => changeProfile(context, accountOf(request).id, request.body),
  );

  app.delete(
    '/me',
    {
      config: { access: 'account', whileSuspended: true },
      schema: { summary: 'Delete my account', tags, response },
    },
    (request) => deleteAccount(context, accountOf(request).id),
  );

  app.get(
    '/profiles/:id',
    {
      schema: {
        summary: "A person's name, avatar and role",
        tags,
        params: idParamsSchema,
        response: { 200: authorSchema },
      },
    },
    ({ params }) => requireAuthor(db, params.id),
  );
};
