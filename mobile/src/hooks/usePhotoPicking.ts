import { useEffect, useState } from 'react';
import { photoPicker } from '@/lib/photos/picker';
import type { PhotoSource } from '@/lib/photos/types';
import {
  addPhotos,
  changeIntake,
  limitOf,
  NO_INTAKE,
  PHOTO_USES,
  rememberTarget,
  roomIn,
  type PhotoTarget,
} from '@/runtime/photoIntake';
import { useConnectivity } from '@/store/connectivity';
import { useAccount, useScreenState } from './useAccount';
import { usePhotoDrop } from './usePhotoDrop';

const NONE_REFUSED = { camera: false, library: false };

export interface PhotoPicking {
  /** Lets the person choose as many photos as fit, and adds them to the draft. */
  pick: (source: PhotoSource) => void;
  limit: number;
  refused: Record<PhotoSource, boolean>;
  /** True while photos are being reduced. */
  busy: boolean;
  /** Why files of the last pick were left out. */
  problems: string[];
  /** What to know about those that were taken. */
  notes: string[];
  dismissMessages: () => void;
}

export function usePhotoPicking(target: PhotoTarget): PhotoPicking {
  const account = useAccount();
  const { name } = target;
  const [refused, setRefused] = useState(NONE_REFUSED);
  const { batches, problems, notes } = useScreenState(({ intakes }) => intakes[name] ?? NO_INTAKE);
  const say = (...messages: string[]): void =>
    changeIntake(account, name, () => ({ problems: messages, notes: [] }));

  function pick(source: PhotoSource): void {
    const room = roomIn(account, target);
    if (room < 1) return say(`${limitOf(target)} Remove one to add another.`);
    say();
    rememberTarget(account, target);
    photoPicker.open(source, room).then(
      (originals) =>
        originals
          ? void addPhotos(account, target, originals)
          : setRefused((all) => ({ ...all, [source]: true })),
      () => say(`The ${source} would not open. Please try again.`),
    );
  }

  usePhotoDrop((originals) => void addPhotos(account, target, originals));

  useEffect(
    () => () => changeIntake(account, name, () => ({ problems: [], notes: [] })),
    [account, name],
  );

  // A visit to Settings may change either answer, and Android reports "Ask every time" as a
  // refusal. Only asking again tells.
  useEffect(
    () => useConnectivity.subscribe(({ isForeground }) => isForeground || setRefused(NONE_REFUSED)),
    [],
  );

  return {
    pick,
    limit: PHOTO_USES[target.use].limit,
    refused,
    busy: batches.length > 0,
    problems,
    notes,
    dismissMessages: () => say(),
  };
}
