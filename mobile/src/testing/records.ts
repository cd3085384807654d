import { calendarDay, type Author, type Comment, type Post } from '@nature-guide/contract';

export const AUTHOR: Author = {
  id: 'author',
  displayName: 'Sample author',
  avatarKind: 'preset',
  avatarPresetId: 'heron',
  avatarUrl: null,
  role: 'explorer',
};

function contribution(id: string, sequence: number): Omit<Comment, 'postId' | 'isAnswer'> {
  return {
    id,
    sequence,
    profileId: AUTHOR.id,
    author: AUTHOR,
    text: `Text ${sequence}`,
    photoUrls: [],
    photos: [],
    speciesTagId: null,
    species: null,
    status: 'visible',
    hidden: null,
    submissionKey: null,
    edition: 0,
    createdAt: new Date().toISOString(),
    editedAt: null,
  };
}

export function samplePost(sequence: number, changes: Partial<Post> = {}): Post {
  return {
    ...contribution(`post-${sequence}`, sequence),
    revision: 1,
    outingId: null,
    outing: null,
    hidePlace: false,
    seenOn: calendarDay(new Date(), 'America/Los_Angeles'),
    isQuestion: false,
    isAnswered: false,
    answer: null,
    latestAnswer: null,
    answerCount: 0,
    authorSpecies: null,
    namingCount: 0,
    agreeCount: 0,
    isDisputed: false,
    answeredEarlierPhotos: false,
    needsEatingCaution: false,
    hasNaturalist: false,
    likeCount: 0,
    commentCount: 0,
    liked: false,
    writtenAt: null,
    ...changes,
  };
}

export function sampleComment(sequence: number, changes: Partial<Comment> = {}): Comment {
  return {
    ...contribution(`comment-${sequence}`, sequence),
    postId: 'post-1',
    isAnswer: false,
    ...changes,
  };
}
