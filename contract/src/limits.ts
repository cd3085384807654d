export const LIMITS = {
  photosPerPost: 4,
  photoEdgePixels: 2048,
  photoBytes: 5 * 1024 * 1024,
  postsPerHour: 20,
  reportsToHide: 3,
  defaultPageSize: 20,
  maxPageSize: 50,
  recentQuestionDays: 14,
} as const;
