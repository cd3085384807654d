import { z } from 'zod';
import { CRITTERS, ROLES } from '../choices';
import { TEXT_RULES } from '../text';
import { idSchema, textSchema, timestampSchema } from './common';

export const authorSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarKind: z.enum(['preset', 'photo']),
  avatarPresetId: z.enum(CRITTERS).nullable(),
  avatarUrl: z.string().nullable(),
  role: z.enum(ROLES),
});
export type Author = z.infer<typeof authorSchema>;

export const profileSchema = authorSchema.extend({
  suspended: z.boolean().describe('It can read, and delete its own things, but share nothing.'),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const profileChangesSchema = z.object({
  displayName: textSchema(TEXT_RULES.displayName).optional(),
  avatarKind: authorSchema.shape.avatarKind.optional(),
  avatarPresetId: z.enum(CRITTERS).nullish(),
  avatarUrl: z.string().max(300).nullish().describe('One of your own uploads.'),
});
export type ProfileChanges = z.input<typeof profileChangesSchema>;

export const profileListSchema = z.object({ profiles: z.array(authorSchema) });
export type ProfileList = z.infer<typeof profileListSchema>;

export const signInChallengeSchema = z.object({ nonce: z.string(), secret: z.string() });
export type SignInChallenge = z.infer<typeof signInChallengeSchema>;

export const signInProofSchema = z.object({
  idToken: z.string().max(8192),
  secret: z.string().max(512),
});
export type SignInProof = z.input<typeof signInProofSchema>;

export const signInResultSchema = z.object({
  token: z.string(),
  isNew: z.boolean(),
  profile: profileSchema,
});
export type SignInResult = z.infer<typeof signInResultSchema>;
