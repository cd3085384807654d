import type {
  ContentStatus,
  Critter,
  DurationBucket,
  OutingStatus,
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
/** Kept by the triggers in the migrations. */
type Derived<Value> = ColumnType<Value, never, never>;

interface Contribution {
  sequence: Generated<number>;
  id: string;
  profileId: string;
  text: string;
  status: Generated<ContentStatus>;
  /** Who hid it and why, as the wire's `hidden`. */
  hidden: Json | null;
  submissionKey: string | null;
  edition: Generated<number>;
  createdAt: Time;
}

export interface Tables {
  profiles: {
    id: string;
    /** Null once the account is deleted, until the last of its rows has gone. */
    authUid: string | null;
    displayName: string;
    /** The display name, folded for search. */
    searchName: string;
    avatarKind: 'preset' | 'photo';
    avatarPresetId: Critter | null;
    avatarUrl: string | null;
    role: Generated<Role>;
    createdAt: Time;
  };
  sessions: { tokenHash: string; profileId: string; lastUsedAt: Time };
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
    /** Its photos in order, with their sizes and descriptions, so that a feed needs no join. */
    photos: Json;
    isQuestion: Flag;
    writtenAt: Time | null;
    revision: Derived<number>;
    /** The author's tag, or else the first that a visible answer names. */
    speciesTagId: Derived<string | null>;
    answerId: Derived<string | null>;
    hasNaturalist: Derived<SqlBool>;
    likeCount: Derived<number>;
    commentCount: Derived<number>;
  };
  comments: Contribution & { postId: string; isAnswer: Flag; speciesTagId: string | null };
  withdrawnKeys: { profileId: string; submissionKey: string };
  likes: { sequence: Generated<number>; profileId: string; postId: string; createdAt: Time };
  likeTaps: { profileId: string; postId: string; device: string; number: number; tappedAt: Time };
  /** One row for each person whom a comment answers. A trigger writes them. */
  replies: { recipientId: string; commentSequence: number; postId: string; unread: Flag };

  photos: {
    id: string;
    profileId: string;
    postId: string | null;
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
    openedAt: Time;
  };

  secrets: { name: string; value: string };
  /** On SQLite, what a command leaves for the running server to pick up. */
  notices: { sequence: Generated<number>; notice: Json };
  migrations: { version: number; appliedAt: Time };
}

/** The database, or one transaction in it. */
export type Db = Kysely<Tables>;
