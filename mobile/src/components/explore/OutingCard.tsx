import { outingPath, type Outing } from '@nature-guide/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Bone, Bones, Card, Icon, Tap, Words } from '@/components/ui';
import { durationText } from '@/lib/guide/wording';
import { SHADOWS } from '@/theme';
import { Cover } from './Cover';
import { ACTIVITY_LOOKS } from './labels';

const TAGS_SHOWN = 2;

function spokenSummary({ title, durationMinutes, area, activities, species }: Outing): string {
  const tags = species.slice(0, TAGS_SHOWN).map(({ commonName }) => commonName);
  return [title, durationText(durationMinutes), area, ...activities, ...tags].join(', ');
}

function Essentials({ outing }: { outing: Outing }): ReactElement {
  return (
    <>
      <Words kind="subheading">{outing.title}</Words>
      <View className="flex-row items-center gap-2">
        <Words kind="figure" tone="faded" className="flex-1">
          {durationText(outing.durationMinutes)} · {outing.area}
        </Words>
        {outing.activities.map((activity) => (
          <Icon key={activity} glyph={ACTIVITY_LOOKS[activity].glyph} tone="river" />
        ))}
      </View>
    </>
  );
}

export function OutingCard({ outing }: { outing: Outing }): ReactElement {
  const untold = outing.species.length - TAGS_SHOWN;
  return (
    <Tap
      role="link"
      aria-label={spokenSummary(outing)}
      onPress={() => router.push(outingPath(outing.id))}
    >
      <Card className="gap-3 p-3">
        <Cover url={outing.coverUrl} className="aspect-[2/1] rounded-chip" />
        <View className="gap-1">
          <Essentials outing={outing} />
        </View>
        {outing.species.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {outing.species.slice(0, TAGS_SHOWN).map(({ id, commonName }) => (
              <Badge key={id} label={commonName} tone="fern" />
            ))}
            {untold > 0 && <Badge label={`+${untold}`} tone="faded" />}
          </View>
        )}
      </Card>
    </Tap>
  );
}

/** Floats over the map for the pin that was tapped. */
export function OutingPreview({ outing }: { outing: Outing }): ReactElement {
  return (
    <Tap
      role="link"
      aria-label={spokenSummary(outing)}
      onPress={() => router.push(outingPath(outing.id))}
    >
      <Card className="flex-row items-center gap-3 p-3" style={SHADOWS.floating}>
        <Cover url={outing.coverUrl} className="size-20 rounded-chip" />
        <View className="flex-1 gap-1">
          <Essentials outing={outing} />
        </View>
      </Card>
    </Tap>
  );
}

export function OutingBones({ label }: { label: string }): ReactElement {
  return (
    <View className="px-4">
      <Bones label={label}>
        {[0, 1].map((key) => (
          <Card key={key} className="gap-3 p-3">
            <Bone className="aspect-[2/1] rounded-chip" />
            <Bone className="h-5 w-3/5 rounded-chip" />
            <Bone className="h-4 w-2/5 rounded-chip" />
          </Card>
        ))}
      </Bones>
    </View>
  );
}
