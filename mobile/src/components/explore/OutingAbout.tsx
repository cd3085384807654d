import {
  distanceText,
  durationText,
  shownName,
  type Outing,
  type TakenOuting,
} from '@nature-guide/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { waypointMarks } from '@/components/map/marks';
import { OutingMap } from '@/components/map/OutingMap';
import { outingPlaces } from '@/components/map/scene';
import { Badge, Card, Chip, Icon, AppText, type Glyph } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useAppConfig';
import { useNow } from '@/hooks/useNow';
import { counted } from '@/utils/wording';
import { openWaypoint } from './actions';
import { Cover } from './Cover';
import { ACTIVITY_LOOKS } from './labels';
import { RetiredBanner } from './RetiredBanner';
import { ChipSection, Section } from './Section';
import { WaypointGroups } from './WaypointGroups';

function Fact({ glyph, label }: { glyph: Glyph; label: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon glyph={glyph} tone="river" size={16} />
      <AppText kind="figure" className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function OutingAbout({
  outing,
  record,
}: {
  outing: Outing;
  record: TakenOuting | undefined;
}): ReactElement {
  const { waypoints, species, distanceKm } = outing;
  const now = useNow();
  const unit = useDistanceUnit();
  const frame = useMemo(() => outingPlaces(outing), [outing]);
  return (
    <ScrollView contentContainerClassName="gap-6 px-4 pb-6">
      <View className="gap-3">
        {outing.status === 'retired' && <RetiredBanner />}
        {outing.coverUrl !== '' && (
          <Cover url={outing.coverUrl} className="aspect-[16/9] rounded-card" />
        )}
        <View className="gap-1">
          <AppText role="heading" aria-level={2} kind="title">
            {outing.title}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-2">
            <AppText kind="small" tone="faded" className="shrink">
              By {shownName({ displayName: outing.authorName })}
            </AppText>
            {record && (
              <Badge glyph={Check} tone="river" label={`Taken ${counted(record.count, 'time')}`} />
            )}
          </View>
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          <Fact glyph={Clock} label={durationText(outing.durationMinutes)} />
          {distanceKm !== null && (
            <Fact glyph={Route} label={distanceText(distanceKm * 1000, unit)} />
          )}
          <Fact glyph={MapPin} label={outing.area} />
          {outing.activities.map((activity) => (
            <Fact key={activity} {...ACTIVITY_LOOKS[activity]} />
          ))}
        </View>
        <AppText>{outing.summary}</AppText>
      </View>

      <Section title="Route">
        <Card className="my-1 h-72 overflow-hidden">
          <OutingMap
            label="Map of the route"
            route={outing.routeLine}
            marks={waypointMarks(waypoints, { now, onPress: openWaypoint })}
            frame={frame}
            interactive={false}
          />
        </Card>
        {outing.credit && (
          <AppText kind="caption" tone="faded" maxFontSizeMultiplier={1.2}>
            {outing.credit}
          </AppText>
        )}
      </Section>

      <WaypointGroups waypoints={waypoints} now={now} />

      {species.length > 0 && (
        <ChipSection title="What you might see">
          {species.map(({ id, commonName }) => (
            <Chip
              key={id}
              tone="fern"
              label={commonName}
              onPress={() => router.push(`/sightings/${id}`)}
            />
          ))}
        </ChipSection>
      )}
    </ScrollView>
  );
}
