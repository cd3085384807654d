import { CRITTERS, type Critter } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { CRITTER_PORTRAITS } from '@/components/shared/critters';
import { Touchable, AppText } from '@/components/ui';

export function CritterGrid({
  chosen,
  onChoose,
}: {
  chosen: Critter | null;
  onChoose: (critter: Critter) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Critters" className="flex-row flex-wrap gap-y-2">
      {CRITTERS.map((critter) => (
        <Touchable
          key={critter}
          role="radio"
          aria-checked={critter === chosen}
          onPress={() => onChoose(critter)}
          className="min-w-[25%] grow items-center gap-0.5"
        >
          <View
            className={`rounded-full border-2 p-0.5 ${critter === chosen ? 'border-fern' : 'border-transparent'}`}
          >
            <Avatar
              person={{ avatarKind: 'preset', avatarPresetId: critter, avatarUrl: null }}
              size={64}
            />
          </View>
          <AppText
            kind={critter === chosen ? 'smallLabel' : 'small'}
            tone={critter === chosen ? 'fern' : 'faded'}
          >
            {CRITTER_PORTRAITS[critter].name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
