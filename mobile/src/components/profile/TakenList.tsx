import { outingPath, type TakenOuting } from '@nature-guide/contract';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/explore/Cover';
import { Badge, Card, Icon, Touchable, AppText, type EmptyStateProps } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useTaken } from '@/hooks/useTaken';
import { counted } from '@/utils/wording';
import { QueryList } from '@/components/shared/QueryList';

const NONE_TAKEN: EmptyStateProps = {
  glyph: Footprints,
  tone: 'river',
  title: 'No outings taken yet',
  message: 'Been somewhere good? Mark it as taken to remember it here.',
  action: { label: 'Find an outing', onPress: () => router.navigate('/explore') },
};

function TakenCard({ outing, lastTakenAt, count }: TakenOuting): ReactElement {
  // The day is the region's, as in the rule of one mark a day.
  const timeZone = useAppConfig()?.region.timeZone;
  const day = new Date(lastTakenAt).toLocaleDateString('en-US', {
    timeZone,
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(outingPath(outing.id))}
      className="rounded-card"
    >
      <Card className="flex-row items-center gap-3 p-3">
        <Cover url={outing.coverUrl} className="size-16 rounded-chip" />
        <View className="flex-1 items-start gap-1">
          <AppText kind="label" className="max-w-full">
            {outing.title}
          </AppText>
          <AppText kind="smallFigure" tone="faded">
            {day} · {counted(count, 'time')}
          </AppText>
          {outing.status !== 'published' && (
            <Badge glyph={Archive} label="No longer offered" tone="faded" />
          )}
        </View>
        <Icon glyph={ChevronRight} />
      </Card>
    </Touchable>
  );
}

export function TakenList(): ReactElement {
  const { taken, error, refetch } = useTaken();
  return (
    <QueryList
      subject="your outings"
      query={{ data: taken, error, refetch }}
      keyOf={({ outing }) => outing.id}
      renderItem={(row) => <TakenCard {...row} />}
      empty={NONE_TAKEN}
    />
  );
}
