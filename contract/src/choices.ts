export const ROLES = ['explorer', 'naturalist', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const CRITTERS = [
  'beaver',
  'heron',
  'otter',
  'owl',
  'frog',
  'raccoon',
  'salmon',
  'slug',
] as const;
export type Critter = (typeof CRITTERS)[number];

export const CONTENT_STATUSES = ['visible', 'hidden', 'deleted'] as const;
export type ContentStatus = (typeof CONTENT_STATUSES)[number];

/** `unanswered` is "Needs an answer". `mine` and `liked` need an account. */
export const FEED_FILTERS = [
  'all',
  'questions',
  'naturalists',
  'unanswered',
  'mine',
  'liked',
] as const;
export type FeedFilter = (typeof FEED_FILTERS)[number];

export const REPORT_TARGETS = ['post', 'comment'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_REASONS = ['spam', 'offensive', 'unsafe', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const DECISIONS = ['hide', 'dismiss', 'restore'] as const;
export type Decision = (typeof DECISIONS)[number];

export const DURATION_BUCKETS = ['lt1h', '1to3h', 'half', 'full'] as const;
export type DurationBucket = (typeof DURATION_BUCKETS)[number];

export const ACTIVITIES = ['walking', 'biking', 'paddling', 'hammocking'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const OUTING_STATUSES = ['draft', 'published', 'retired'] as const;
export type OutingStatus = (typeof OUTING_STATUSES)[number];

export const PROPOSAL_STATES = ['draft', 'submitted', 'returned', 'published'] as const;
export type ProposalState = (typeof PROPOSAL_STATES)[number];

export const WAYPOINT_KINDS = ['nature', 'food_drink', 'landmark', 'event'] as const;
export type WaypointKind = (typeof WAYPOINT_KINDS)[number];

export const SPECIES_GROUPS = [
  'bird',
  'mammal',
  'fish',
  'amphibian',
  'reptile',
  'insect',
  'plant',
  'fungus',
  'other',
] as const;
export type SpeciesGroup = (typeof SPECIES_GROUPS)[number];

export const DISTANCE_UNITS = ['miles', 'kilometers'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
