import { filterOutings, AUTHOR_PAGES, type OutingFilter } from '@nature-guide/contract';
import Compass from 'lucide-react-native/icons/compass';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { prepareMap } from '@/components/map/MapCanvas';
import { EmptyState, IconButton, LoadFailure, TabScreen, AppText } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useOutings, useSpecies } from '@/hooks/useCatalog';
import { openPage } from '@/lib/api/openPage';
import { counted } from '@/utils/wording';
import { ExploreMap } from './ExploreMap';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { OutingSkeleton } from './OutingCard';
import { OutingList } from './OutingList';

export function ExploreScreen(): ReactElement {
  const config = useAppConfig();
  const { data: catalog, error, refetch } = useOutings();
  const [filter, setFilter] = useState<OutingFilter>({});
  const [wantsMap, setWantsMap] = useState(false);
  const [isFiltering, setIsFiltering] = useState(false);
  const species = useSpecies().data;
  const outings = useMemo(
    () => filterOutings(catalog ?? [], filter, species),
    [catalog, filter, species],
  );
  useEffect(prepareMap, []);

  const change = (changes: OutingFilter): void =>
    setFilter((before) => ({ ...before, ...changes }));
  const clear = (): void => setFilter({});
  const authoring = {
    label: 'Create your own',
    onPress: () => openPage(config?.authorSiteUrl ?? AUTHOR_PAGES.home),
  };
  const hasOutings = Boolean(catalog?.length);
  const isLoading = !catalog && !error;

  function nothingToList(): ReactElement {
    if (isLoading) return <OutingSkeleton />;
    if (!catalog) return <LoadFailure subject="outings" error={error} onRetry={refetch} />;
    if (!hasOutings) {
      return (
        <EmptyState
          glyph={Compass}
          title="No outings published yet"
          message="Know a good place? Write the first one."
          action={authoring}
        />
      );
    }
    return (
      <EmptyState
        glyph={SearchX}
        tone="faded"
        title="No matches"
        message="Try fewer filters, or another word."
        action={{ label: 'Clear filters', onPress: clear }}
      />
    );
  }

  function results(): ReactElement {
    if (outings.length === 0)
      return <ScrollView keyboardShouldPersistTaps="handled">{nothingToList()}</ScrollView>;
    if (wantsMap) return <ExploreMap outings={outings} />;
    return <OutingList outings={outings} filter={filter} authoring={authoring} onPull={refetch} />;
  }

  return (
    <TabScreen
      title="Explore"
      subtitle={
        <AppText kind="smallFigure" tone="faded" aria-live="polite">
          {[hasOutings && counted(outings.length, 'outing'), config?.region.name]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      }
      actions={
        hasOutings && (
          <IconButton
            raised
            glyph={wantsMap ? List : MapIcon}
            label={wantsMap ? 'Show list' : 'Show map'}
            onPress={() => setWantsMap(!wantsMap)}
          />
        )
      }
    >
      <View className="flex-1">
        {(hasOutings || isLoading) && (
          <View pointerEvents="box-none" className={`z-10 ${wantsMap ? 'pt-3' : 'pt-0'}`}>
            <FilterBar filter={filter} onChange={change} onOpenSheet={() => setIsFiltering(true)} />
          </View>
        )}
        {results()}
      </View>
      {isFiltering && (
        <FilterSheet
          filter={filter}
          onChange={change}
          matchCount={outings.length}
          onClear={clear}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </TabScreen>
  );
}
