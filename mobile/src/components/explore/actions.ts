import { outingPath, type Outing, type Waypoint } from '@nature-guide/contract';
import { router } from 'expo-router';
import { shareLink } from '@/components/shared/shareLink';
import { withAccount } from '@/runtime/signInGate';

export function openWaypoint({ outingId, id }: Waypoint): void {
  router.push(`${outingPath(outingId)}/waypoint/${id}`);
}

export function postAbout({ id }: Outing): void {
  withAccount('post', () => router.push({ pathname: '/compose', params: { outingId: id } }));
}

export function shareOuting({ id, title }: Outing, opening: string): void {
  void shareLink(`${opening}: ${title}`, outingPath(id));
}
