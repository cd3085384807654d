export const LIMITS = {
  photosPerPost: 4,
  photosPerComment: 2,
  photoEdgePixels: 2048,
  photoBytes: 5 * 1024 * 1024,
  postsPerHour: 20,
  reportsToHide: 3,
  defaultPageSize: 20,
  maxPageSize: 50,
  recentQuestionDays: 14,
  /** Open questions are counted up to this many. */
  countedQuestions: 1000,
  /** And open reports up to this many, since each new one has them counted again. */
  countedReports: 100,
} as const;

/** What the import and the authors' site both hold an outing to. */
export const OUTING_LIMITS = {
  routePoints: 2000,
  waypoints: 60,
  photosPerWaypoint: 8,
  species: 100,
  /** Leaves room for a café a few blocks from the trail. */
  waypointMetersOffRoute: 500,
  bytes: 2 * 1024 * 1024,
} as const;
