import type { Profile } from '@nature-guide/contract';
import type { Storage } from '../db/storage';
import { removeDueFiles } from '../media/removal';
import { closeCasesWithoutReports } from '../moderation/cases';
import { requireProfile } from './profiles';

// Past this many posts, one refetch costs a phone less than an event for each.
const MAX_ANNOUNCED_POSTS = 100;

/** Foreign keys take the account's rows with it, and triggers put other people's counts right. */
export async function deleteAccount(storage: Storage, profileId: string): Promise<Profile> {
  const deleted = await storage.write(async (tx, announce) => {
    const profile = await requireProfile(tx, profileId);
    const touched = await tx
      .selectFrom('comments')
      .select('postId')
      .where('profileId', '=', profileId)
      .union(tx.selectFrom('likes').select('postId').where('profileId', '=', profileId))
      .limit(MAX_ANNOUNCED_POSTS + 1)
      .execute();
    // Posts go first, so that no trigger recounts a thread that is about to go too. Comments go
    // before the profile, while the triggers can still see their author's role.
    await tx.deleteFrom('posts').where('profileId', '=', profileId).execute();
    await tx.deleteFrom('comments').where('profileId', '=', profileId).execute();
    await tx.deleteFrom('allowances').where('holder', '=', profileId).execute();
    await tx.deleteFrom('profiles').where('id', '=', profileId).execute();
    await closeCasesWithoutReports(tx);

    announce({ kind: 'profile', profileId });
    if (touched.length > MAX_ANNOUNCED_POSTS) announce({ kind: 'resync' });
    else for (const { postId } of touched) announce({ kind: 'post', postId });
    return profile;
  });
  await removeDueFiles(storage);
  return deleted;
}
