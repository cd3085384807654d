import { durationText, outingPath, type Outing, type OutingFilter } from '@nature-guide/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, SkeletonShape, Skeleton, Card, Icon, Touchable, AppText } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalog';
import { tagsInOrder } from '@/lib/catalog/tags';
import { SHADOWS } from '@/theme';
import { Cover } from './Cover';
import { ACTIVITY_LOOKS } from './labels';

const TAGS_SHOWN = 2;

/** The whole card is one link, with one name for screen readers. */
function OutingLink({
  outing,
  tags = [],
  children,
}: {
  outing: Outing;
  tags?: string[];
  children: ReactNode;
}): ReactElement {
  const { id, title, durationMinutes, area, activities } = outing;
  return (
    <Touchable
      role="link"
      aria-label={[title, durationText(durationMinutes), area, ...activities, ...tags].join(', ')}
      onPress={() => router.push(outingPath(id))}
    >
      {children}
    </Touchable>
  );
}

function Essentials({ outing }: { outing: Outing }): ReactElement {
  return (
    <>
      <AppText kind="subheading">{outing.title}</AppText>
      <View className="flex-row items-center gap-2">
        <AppText kind="figure" tone="faded" className="flex-1">
          {durationText(outing.durationMinutes)} · {outing.area}
        </AppText>
        {outing.activities.map((activity) => (
          <Icon key={activity} glyph={ACTIVITY_LOOKS[activity].glyph} tone="river" />
        ))}
      </View>
    </>
  );
}

export function OutingCard({
  outing,
  filter,
}: {
  outing: Outing;
  filter: OutingFilter;
}): ReactElement {
  const tags = tagsInOrder(outing, filter, useSpecies().data).slice(0, TAGS_SHOWN);
  const moreTagCount = outing.species.length - TAGS_SHOWN;
  return (
    <OutingLink outing={outing} tags={tags}>
      <Card className="gap-3 p-3">
        <Cover url={outing.coverUrl} className="aspect-[2/1] rounded-chip" />
        <View className="gap-1">
          <Essentials outing={outing} />
        </View>
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {tags.map((tag) => (
              <Badge key={tag} label={tag} tone="fern" />
            ))}
            {moreTagCount > 0 && <Badge label={`+${moreTagCount}`} tone="faded" />}
          </View>
        )}
      </Card>
    </OutingLink>
  );
}

/** Floats over the map for the pin that was tapped. */
export function OutingPreview({ outing }: { outing: Outing }): ReactElement {
  return (
    <OutingLink outing={outing}>
      <Card className="flex-row items-center gap-3 p-3" style={SHADOWS.floating}>
        <Cover url={outing.coverUrl} className="size-20 rounded-chip" />
        <View className="flex-1 gap-1">
          <Essentials outing={outing} />
        </View>
      </Card>
    </OutingLink>
  );
}

export function OutingSkeleton(): ReactElement {
  return (
    <View className="px-4">
      <Skeleton label="Loading outings">
        {[0, 1].map((key) => (
          <Card key={key} className="gap-3 p-3">
            <SkeletonShape className="aspect-[2/1] rounded-chip" />
            <SkeletonShape className="h-5 w-3/5 rounded-chip" />
            <SkeletonShape className="h-4 w-2/5 rounded-chip" />
          </Card>
        ))}
      </Skeleton>
    </View>
  );
}
