import { useEffect, useEffectEvent, useState } from 'react';
import type { KeptPhoto } from '@/lib/outbox';
import { photoPicker } from '@/lib/photos/picker';
import { reduceAndKeep, TOO_MANY_PHOTOS } from '@/lib/photos/reduce';
import type { Original, PhotoSource } from '@/lib/photos/types';
import { useConnectivity } from '@/store/connectivity';
import { useAccount, useScreenState } from './useAccount';

export const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

export interface PhotoPicking {
  /** Lets the person choose, and hands on at most `limit` reduced photos. */
  pick: (source: PhotoSource, limit: number) => void;
  refused: Record<PhotoSource, boolean>;
  /** True while photos are being reduced. */
  busy: boolean;
  /** Why files of the last pick were left out. */
  problems: string[];
  dismissProblems: () => void;
}

interface PickingOptions {
  /** Caps the photos that are recovered after Android killed the app during a pick. */
  room?: number;
  /** The long edge to reduce to, where less than a post's will do. */
  edgePixels?: number;
}

export function usePhotoPicking(
  onPhoto: (photo: KeptPhoto) => void,
  { room = 1, edgePixels }: PickingOptions = {},
): PhotoPicking {
  const [refused, setRefused] = useState({ camera: false, library: false });
  const { screen } = useAccount();
  const busy = useScreenState(({ picksUnderWay }) => picksUnderWay > 0);
  const problems = useScreenState(({ pickProblems }) => pickProblems);
  const setProblems = (pickProblems: string[]): void => screen.setState({ pickProblems });
  const countPicks = (by: number): void =>
    screen.setState(({ picksUnderWay }) => ({ picksUnderWay: picksUnderWay + by }));
  const isForeground = useConnectivity((connectivity) => connectivity.isForeground);

  // One at a time: a decoded photo takes some 50 MB.
  async function take(originals: Original[], limit: number): Promise<void> {
    if (originals.length === 0) return;
    countPicks(1);
    const reasons: string[] = [];
    let taken = 0;
    for (const original of originals) {
      if (taken >= limit) {
        reasons.push(`${TOO_MANY_PHOTOS} The rest were left out.`);
        break;
      }
      try {
        onPhoto(await reduceAndKeep(original, edgePixels));
        taken += 1;
      } catch (problem) {
        reasons.push((problem as Error).message);
      }
    }
    setProblems([...new Set(reasons)]);
    countPicks(-1);
  }

  function pick(source: PhotoSource, limit: number): void {
    if (limit < 1) return setProblems([`${TOO_MANY_PHOTOS} Remove one to add another.`]);
    setProblems([]);
    photoPicker.open(source, limit).then(
      (originals) =>
        originals ? take(originals, limit) : setRefused((all) => ({ ...all, [source]: true })),
      () => setProblems([`The ${source} could not be opened. Try again.`]),
    );
  }

  const recover = useEffectEvent(() => {
    photoPicker.recover().then(
      (originals) => take(originals, room),
      () => setProblems(['The last photo was lost when the app closed. Add it again.']),
    );
  });
  useEffect(() => {
    recover();
    return () => screen.setState({ pickProblems: [] });
  }, [screen]);

  // Coming back from Settings may have changed either answer.
  useEffect(() => {
    if (!isForeground) return;
    for (const source of PHOTO_SOURCES) {
      void photoPicker.access(source).then((access) => {
        if (access !== 'askable') setRefused((all) => ({ ...all, [source]: access === 'blocked' }));
      });
    }
  }, [isForeground]);

  return {
    pick,
    refused,
    busy,
    problems,
    dismissProblems: () => setProblems([]),
  };
}
