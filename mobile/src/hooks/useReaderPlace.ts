import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

export const TOP_TOLERANCE = 8;

interface ReaderPlace {
  isAtTop: boolean;
  /** At the very top of a feed that is on screen, a new post slides in. */
  followsNews: boolean;
  /** "N new posts" steps aside while the reader scrolls down, until they turn or more arrive. */
  hasRoomForPill: boolean;
  /** The opposite of `followsNews`, as it is at the moment of asking. */
  mustBeKept: () => boolean;
  /** Takes the number of new posts that wait. */
  noteNews: (count: number) => void;
  /** Lets the posts in that came while the reader was away. */
  release: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onContentSizeChange: (width: number, height: number) => void;
}

/** Where the reader of a feed is, and so whether new posts may move it. */
export function useReaderPlace(isOnScreen: boolean): ReaderPlace {
  const [isAtTop, setIsAtTop] = useState(true);
  const [isReadingOn, setIsReadingOn] = useState(false);
  // Someone who comes back finds the same cards, at the very top too.
  const [hasMissedNews, setHasMissedNews] = useState(false);
  const isWatching = isOnScreen && !hasMissedNews;
  const latest = useRef({ offset: 0, height: 0, viewport: 0, isWatching });
  useLayoutEffect(() => void (latest.current.isWatching = isWatching), [isWatching]);

  const moveTo = (offset: number): void => {
    latest.current.offset = offset;
    setIsAtTop(offset <= TOP_TOLERANCE);
    if (offset > TOP_TOLERANCE) setHasMissedNews(false);
  };

  const onScroll: ReaderPlace['onScroll'] = ({ nativeEvent }) => {
    const [offset, height] = [nativeEvent.contentOffset.y, nativeEvent.contentSize.height];
    const moved = offset - latest.current.offset;
    // The list also scrolls by itself, by the height of a row that comes or goes above the reader.
    const isOwnCorrection = Math.abs(moved - (height - latest.current.height)) < 2;
    Object.assign(latest.current, { height, viewport: nativeEvent.layoutMeasurement.height });
    if (!isOwnCorrection && Math.abs(moved) >= 2)
      setIsReadingOn(moved > 0 && offset > TOP_TOLERANCE);
    moveTo(offset);
  };

  return {
    isAtTop,
    followsNews: isAtTop && isWatching,
    hasRoomForPill: isOnScreen && !isReadingOn && !(isAtTop && isWatching),
    mustBeKept: () => latest.current.offset > TOP_TOLERANCE || !latest.current.isWatching,
    noteNews: useCallback(
      (count: number) => {
        setIsReadingOn(false);
        setHasMissedNews((hadMissed) => count > 0 && (hadMissed || !isOnScreen));
      },
      [isOnScreen],
    ),
    release: useCallback(() => setHasMissedNews(false), []),
    onScroll,
    // A list that shrinks to fit the screen is at its top, and sends no scroll event to say so.
    onContentSizeChange: (_width, height) => {
      if (height > 0 && height <= latest.current.viewport) moveTo(0);
    },
  };
}
