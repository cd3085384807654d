export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The server's own limits. Those that the app knows as well are in the contract. */
export const DEFAULT_LIMITS = {
  /** Holds the longest post with four descriptions, with every character written as an escape. */
  bodyBytes: 256 * 1024,
  /** Signing in takes two calls. */
  signInCallsPerMinute: 1200,
  uploadsPerHour: 300,
  /** About 500 photos as the app sends them. */
  uploadBytesPerDay: 500 * 1024 * 1024,
  commentsPerHour: 300,
  editsPerHour: 300,
  reportsPerHour: 60,
  profileChangesPerHour: 60,
  speciesPerHour: 60,
  proposalsPerHour: 60,
  /** The authors' site saves at most once a second. */
  proposalSavesPerMinute: 120,
  submissionsPerHour: 60,
  /** How many outings an account can have that were never published. */
  unpublishedProposals: 100,
  sockets: 10_000,
  /** A mobile carrier can put a whole town behind one address. */
  socketsPerAddress: 6000,
  socketMessageBytes: 1024,
  socketMessagesPerBeat: 60,
  socketBacklogBytes: 1024 * 1024,
  heartbeatMs: 30_000,
  /** How soon the deletion of an account that was cut short is taken up again. */
  deletionRetryMs: 10_000,
  stalledRequestMs: 2 * MINUTE_MS,
  idleSessionMs: 90 * DAY_MS,
};

export type Limits = typeof DEFAULT_LIMITS;
