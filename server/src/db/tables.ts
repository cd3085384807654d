import type {
  ContentStatus,
  Critter,
  DurationBucket,
  OutingStatus,
  ProposalState,
  ReportReason,
  ReportTarget,
  Role,
  SpeciesGroup,
  WaypointKind,
} from '@nature-guide/contract';
import type { ColumnType, Generated, Kysely, SqlBool } from 'kysely';

/** Milliseconds since 1970. */
type Time = number;
/** JSON, as text. */
type Json = string;
/** Written as a boolean. SQLite reads it back as 0 or 1. */
type Flag = ColumnType<SqlBool, boolean | undefined, boolean>;
/** Kept by triggers.ts. */
type Derived<Value> = ColumnType<Value, never, never>;

interface Contribution {
  sequence: Generated<number>;
  id: string;
  profileId: string;
  text: string;
  status: Generated<ContentStatus>;
  /** Who hid it and why, as the wire's `hidden`. */
  hidden: Json | null;
  /** Its photos in order, with their sizes and descriptions, so that a feed needs no join. */
  photos: Json;
  submissionKey: string;
  edition: Generated<number>;
  /** Its latest edits, by which a repeat is told from a conflict. */
  editLog: Json | null;
  createdAt: Time;
  editedAt: Time | null;
}

export interface Tables {
  profiles: {
    id: string;
    /** Null once the account is deleted, until the last of its rows has gone. */
    authUid: string | null;
    displayName: string;
    /** The display name's `indexedWords`, with spaces between. */
    searchName: string;
    avatarKind: 'preset' | 'photo';
    avatarPresetId: Critter | null;
    avatarUrl: string | null;
    role: Generated<Role>;
    suspendedAt: Time | null;
    /** The suspension hides its posts, comments, page and avatar photo. */
    hideAll: Flag;
    /** Its posts, comments and namings are still being brought into line with those two. */
    hidingUnfinished: Flag;
    createdAt: Time;
  };
  sessions: { tokenHash: string; profileId: string; lastUsedAt: Time };
  /** The hashed tokens and ids of deleted accounts, so that a device which comes back can be told. */
  deletedSessions: { tokenHash: string; expiresAt: Time };
  /** Suspensions that outlast their accounts, by a keyed hash of the sign-in's `sub`. */
  suspensions: { subHash: string; expiresAt: Time };
  spentNonces: { nonce: string; expiresAt: Time };
  blocks: { blockerId: string; blockedId: string; createdAt: Time };
  /** How much of a rate limit a profile or a hashed address has used. */
  allowances: { holder: string; action: string; used: number; resetsAt: Time };

  outings: {
    id: string;
    slug: string;
    /** A hash of the imported content. */
    fingerprint: string;
    title: string;
    summary: string;
    authorName: string;
    /** The account that proposed it. Null for an imported one, and once that account is deleted. */
    authorId: string | null;
    credit: string | null;
    coverUrl: string;
    durationMinutes: number;
    durationBucket: DurationBucket;
    area: string;
    activities: Json;
    distanceKm: number | null;
    startLat: number;
    startLng: number;
    routeLine: Json;
    status: OutingStatus;
    publishedAt: Time;
  };
  waypoints: {
    id: string;
    outingId: string;
    order: number;
    kind: WaypointKind;
    name: string;
    description: string;
    tips: string | null;
    lat: number;
    lng: number;
    photoUrls: Json;
    eventStart: Time | null;
    eventEnd: Time | null;
  };
  speciesTags: {
    id: string;
    commonName: string;
    scientificName: string;
    group: SpeciesGroup;
    externalId: string | null;
    imageUrl: string | null;
    alsoCalled: Generated<Json>;
    sensitive: Flag;
    /** False for one that a naturalist or a moderator added, until an import names it. */
    isImported: Flag;
  };
  proposals: {
    id: string;
    profileId: string;
    state: ProposalState;
    outing: Json;
    /** `outing` as it was last published. */
    published: Json | null;
    /** Its author has taken it back since the last decision, so a moderator's copy may be stale. */
    wasWithdrawn: Flag;
    note: string | null;
    outingId: string | null;
    revision: Generated<number>;
    updatedAt: Time;
  };
  outingSpecies: { outingId: string; speciesTagId: string; position: number };
  /** `day` is the region's calendar day, as YYYY-MM-DD. */
  takenOutings: { id: string; profileId: string; outingId: string; takenAt: Time; day: string };
  /** One row, whose version rises with every import that changes something. */
  catalogState: { version: number };

  posts: Contribution & {
    outingId: string | null;
    /** The tag that its author gave it. */
    ownSpeciesTagId: string | null;
    isQuestion: Flag;
    hidePlace: Flag;
    /** The region's calendar day, as YYYY-MM-DD. */
    seenOn: string;
    writtenAt: Time | null;
    revision: Derived<number>;
    /** The species with the most namings, or with no naming the author's tag. Null in a tie. */
    speciesTagId: Derived<string | null>;
    answerId: Derived<string | null>;
    answerCount: Derived<number>;
    namingCount: Derived<number>;
    /** The most namings that any one species has. */
    leadingCount: Derived<number>;
    hasNaturalist: Derived<SqlBool>;
    likeCount: Derived<number>;
    commentCount: Derived<number>;
  };
  comments: Contribution & {
    postId: string;
    isAnswer: Flag;
    speciesTagId: string | null;
    speaksOfEating: Flag;
    /** An answer or a naming, made while the post had a photo that has since been removed. */
    toEarlierPhotos: Flag;
  };
  /** A view: the comments whose naming counts. */
  namings: Tables['comments'];
  withdrawnKeys: { profileId: string; submissionKey: string };
  likes: { sequence: Generated<number>; profileId: string; postId: string; createdAt: Time };
  likeTaps: { profileId: string; postId: string; device: string; number: number; tappedAt: Time };
  /** One for each person who takes part in a thread. Its numbers are comments' sequences. */
  readMarks: {
    profileId: string;
    postId: string;
    /** Others' comments after this one are replies to the person. */
    joinedAfter: number;
    /** The thread's last comment when the person deleted the last of their own. */
    leftAfter: number | null;
    readThrough: number;
    /** A comment has come since, so counting the unread looks at no other thread. */
    hasUnread: Flag;
  };

  photos: {
    id: string;
    profileId: string;
    // A photo has at most one of these uses.
    postId: string | null;
    commentId: string | null;
    proposalId: string | null;
    /** Its proposal's published outing shows it. */
    isPublished: Flag;
    /** The reported item that had it. It stays for the moderators until that case is closed. */
    caseTargetId: string | null;
    isAvatar: Flag;
    width: number;
    height: number;
    color: string;
    createdAt: Time;
  };
  /** Files still to be removed. A trigger adds a row for every deleted photo. */
  photoRemovals: { photoId: string; dueAt: Time };
  /** While one is in force, no photo's files are removed. */
  photoHolds: { id: string; expiresAt: Time };

  reports: {
    id: string;
    targetType: ReportTarget;
    targetId: string;
    reporterId: string;
    reason: ReportReason;
    state: 'open' | 'actioned' | 'dismissed';
    createdAt: Time;
  };
  /** The moderation queue: one row for each item that awaits review or that a moderator hid. */
  cases: {
    sequence: Generated<number>;
    targetType: ReportTarget;
    targetId: string;
    state: 'open' | 'actioned';
    /** Each edition that was reported, oldest first, as `{edition, text, photos}`. */
    reported: Generated<Json>;
    openedAt: Time;
  };
  /** What an author is told: the latest hiding or restoring of each of their items. */
  moderationUpdates: {
    targetId: string;
    targetType: ReportTarget;
    profileId: string;
    postId: string;
    change: 'hidden' | 'restored';
    unread: Flag;
    createdAt: Time;
  };

  /** One row for each backup, by which a restore tells whether other data is later than it. */
  backups: { createdAt: Time };
  secrets: { name: string; value: string };
  /** On SQLite, what a command leaves for the running server to pick up. */
  notices: { sequence: Generated<number>; notice: Json };
  migrations: { version: number; appliedAt: Time };
}

/** The database, or one transaction in it. */
export type Db = Kysely<Tables>;
