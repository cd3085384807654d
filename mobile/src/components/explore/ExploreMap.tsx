import type { Outing } from '@nature-guide/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Disc, MarkButton, PIN_SIZE } from '@/components/map/marks';
import { OutingMap } from '@/components/map/OutingMap';
import { startOf, type Mark } from '@/components/map/scene';
import { Button, Icon } from '@/components/ui';
import { ACTIVITY_LOOKS } from './labels';
import { OutingPreview } from './OutingCard';

/** Beyond this many there is no room for icons side by side, so pins are the layer's plain dots. */
const MOST_ICONS = 30;
/** The search and its chips float at the top, and the preview at the bottom. */
const FLOATING = { top: 96, bottom: 132 };

/** A pin at each outing's start. A tapped pin floats a preview. */
export function ExploreMap({ outings }: { outings: Outing[] }): ReactElement {
  // Dots may lie on one another, so a tap can pick several, which are shown in turn.
  const [{ ids, turn }, setPicked] = useState({ ids: [] as string[], turn: 0 });
  const pick = (picked: string[]): void => setPicked({ ids: picked, turn: 0 });
  const here = ids.flatMap((id) => outings.find((outing) => outing.id === id) ?? []);
  const chosen = here[turn % here.length];
  const pins = useMemo(() => outings.map(startOf), [outings]);
  const marks = outings
    .filter((outing) => outings.length <= MOST_ICONS || outing === chosen)
    .map((outing): Mark => ({
      ...startOf(outing),
      size: PIN_SIZE,
      raised: outing === chosen,
      view: (
        <MarkButton label={`Pin: ${outing.title}`} onPress={() => pick([outing.id])}>
          <Disc chosen={outing === chosen}>
            <Icon
              glyph={ACTIVITY_LOOKS[outing.activities[0] ?? 'walking'].glyph}
              tone="onFill"
              size={16}
            />
          </Disc>
        </MarkButton>
      ),
    }));
  return (
    <>
      <OutingMap
        label="Map of outings"
        pins={outings.length > MOST_ICONS ? pins : undefined}
        marks={marks}
        frame={pins}
        keepClear={FLOATING}
        onPick={pick}
      />
      {chosen && (
        <View pointerEvents="box-none" className="absolute inset-x-4 bottom-10 gap-2">
          {here.length > 1 && (
            <Button
              className="self-end"
              tone="river"
              label={`Next of ${here.length} here`}
              onPress={() => setPicked({ ids, turn: turn + 1 })}
            />
          )}
          <OutingPreview outing={chosen} />
        </View>
      )}
    </>
  );
}
