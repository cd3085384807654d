import type { Waypoint } from '@nature-guide/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { followFix, WALK_START, type Fix } from '@/lib/guide/walk';
import { usePosition, type PositionProblem } from './usePosition';

export interface GuidedWalk {
  /** The index of the waypoint whose card is showing. One past the last means finished. */
  shown: number;
  /** Whether the person is at that waypoint. */
  hasArrived: boolean;
  show: (index: number) => void;
  fix: Fix | null;
  problem: PositionProblem | null;
}

export function useWalk(waypoints: readonly Waypoint[]): GuidedWalk {
  const [walk, setWalk] = useState(WALK_START);
  const position = usePosition((fix) => setWalk((before) => followFix(before, waypoints, fix)));

  const reachedName = waypoints[walk.reached]?.name;
  useEffect(() => {
    if (!reachedName || Platform.OS === 'web') return;
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(`You have reached ${reachedName}`);
  }, [reachedName, walk.arrivals]);

  return {
    ...position,
    // An import can shorten the outing under a walker.
    shown: Math.min(walk.shown, waypoints.length),
    hasArrived: walk.visiting.includes(walk.shown),
    show: (shown) => setWalk((before) => ({ ...before, shown })),
  };
}
