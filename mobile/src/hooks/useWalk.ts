import type { Outing } from '@nature-guide/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useStore } from 'zustand';
import { guidanceFor, type Guidance } from '@/lib/guide/guidance';
import { measureTrail } from '@/lib/guide/progress';
import { followFix, NEW_WALK, showCard, type Fix, type Walk } from '@/lib/guide/walk';
import { useAccount } from './useAccount';
import { usePosition, type PositionProblem } from './usePosition';

export interface GuidedWalk extends Guidance {
  show: (index: number) => void;
  fix: Fix | null;
  problem: PositionProblem | null;
}

/** The open account's progress on an outing. Null until the device's storage has been read. */
export function useStoredWalk(outingId: string): Walk | null {
  return useStore(useAccount().walks.store, ({ walks }) => walks && (walks[outingId] ?? NEW_WALK));
}

function announce(news: string): void {
  if (Platform.OS === 'web') return;
  void notificationAsync(NotificationFeedbackType.Success);
  AccessibilityInfo.announceForAccessibility(news);
}

/** Moves a stored walk on as the device moves. */
export function useWalk({ id, routeLine, waypoints }: Outing, walk: Walk): GuidedWalk {
  const { walks } = useAccount();
  const trail = useMemo(() => measureTrail(routeLine, waypoints), [routeLine, waypoints]);
  useEffect(() => () => void walks.leave(id), [walks, id]);

  function follow(before: Walk, fix: Fix): Walk {
    const after = followFix(trail, before, fix);
    const arrivalId = after.reachedIds[before.reachedIds.length];
    const arrival = waypoints.find((waypoint) => waypoint.id === arrivalId);
    if (arrival) announce(`You have reached ${arrival.name}`);
    else if (after.hasReachedEnd && !before.hasReachedEnd) announce('You have reached the end');
    return after;
  }

  const { fix, problem } = usePosition(
    (next) => void walks.update(id, (before) => follow(before, next)),
  );
  return {
    ...guidanceFor(trail, walk, problem ? null : fix),
    fix,
    problem,
    show: (index) => void walks.update(id, (before) => showCard(trail, before, index)),
  };
}
