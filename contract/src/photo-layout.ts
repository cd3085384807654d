const TALLEST = 4 / 5;
const WIDEST = 2.2;

/** Which photos stand in which column, for one to four of them. */
const COLUMNS = [
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
];

export interface PhotoLayout<Photo> {
  aspectRatio: number;
  /** A lead column is half as wide again, and shows its photo at the card's size. */
  columns: { isLead: boolean; tiles: { photo: Photo; index: number }[] }[];
}

/** How the app and a shared link's first page both arrange a post's photos. */
export function layOutPhotos<Photo extends { width: number; height: number }>(
  photos: Photo[],
): PhotoLayout<Photo> | null {
  const [first] = photos;
  const columns = COLUMNS[Math.min(photos.length, COLUMNS.length) - 1];
  if (!first || !columns) return null;
  const ownShape = Math.min(WIDEST, Math.max(TALLEST, first.width / first.height));
  const tiles = photos.map((photo, index) => ({ photo, index }));
  return {
    aspectRatio: [ownShape, 2][photos.length - 1] ?? 3 / 2,
    columns: columns.map((indexes, column) => ({
      isLead: column === 0 && (photos.length === 1 || photos.length === 3),
      tiles: tiles.filter(({ index }) => indexes.includes(index)),
    })),
  };
}
