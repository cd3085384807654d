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
} as const;
