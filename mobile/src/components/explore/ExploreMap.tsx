import type { Outing } from '@nature-guide/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Disc, MarkButton } from '@/components/map/marks';
import { OutingMap } from '@/components/map/OutingMap';
import type { Mark } from '@/components/map/scene';
import { Icon } from '@/components/ui';
import { ACTIVITY_LOOKS } from './labels';
import { OutingPreview } from './OutingCard';

/** Beyond this many, pins are the layer's plain dots, since each icon is a view of its own. */
const MOST_ICONS = 60;
/** The search and its chips float at the top, and the preview at the bottom. */
const FLOATING = { top: 96, bottom: 132 };

const startOf = ({ id, startLat, startLng }: Outing): Omit<Mark, 'view'> => ({
  id,
  lat: startLat,
  lng: startLng,
});

/** A pin at each outing's start. A tapped pin floats a preview. */
export function ExploreMap({ outings }: { outings: Outing[] }): ReactElement {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = outings.find(({ id }) => id === chosenId);
  const pins = useMemo(() => outings.map(startOf), [outings]);
  const marks = outings
    .filter((outing) => outings.length <= MOST_ICONS || outing === chosen)
    .map((outing): Mark => ({
      ...startOf(outing),
      raised: outing === chosen,
      view: (
        <MarkButton label={`Pin: ${outing.title}`} onPress={() => setChosenId(outing.id)}>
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
        pins={pins}
        marks={marks}
        frame={pins}
        keepClear={FLOATING}
        onPick={setChosenId}
      />
      {chosen && (
        <View className="absolute inset-x-4 bottom-10">
          <OutingPreview outing={chosen} />
        </View>
      )}
    </>
  );
}
