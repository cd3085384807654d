import { bestFirst, searchSpecies, type FeedFilter, type SpeciesTag } from '@nature-guide/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChipStrip } from '@/components/shared/ChipStrip';
import { SearchField } from '@/components/shared/SearchField';
import { Button } from '@/components/ui';
import { useSystemBack } from '@/components/ui/useSystemBack';
import { useOutings, useSpecies } from '@/hooks/useCatalog';
import { PostFeed } from './PostFeed';
import { SpeciesChip } from './PostTags';

const TYPING_PAUSE_MS = 300;
const SPECIES_OFFERED = 30;

interface SearchBarProps {
  /** Called when the typing pauses. */
  onSearch: (q: string) => void;
  onClose: () => void;
}

export function SearchBar({ onSearch, onClose }: SearchBarProps): ReactElement {
  const [typed, setTyped] = useState('');
  useSystemBack(onClose);
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);
  return (
    <View className="flex-row items-center pb-2 pl-4">
      <View className="flex-1">
        <SearchField
          autoFocus
          label="Search posts and species"
          placeholder="Search posts and species"
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <Button weight="text" label="Cancel" onPress={onClose} />
    </View>
  );
}

/** Of equal matches, those that an outing lists come first, as the likelier to be met. */
function useMatchingSpecies(q: string): SpeciesTag[] {
  const catalog = useSpecies().data;
  const outings = useOutings().data;
  return useMemo(() => {
    const listed = new Set(outings?.flatMap(({ species }) => species.map(({ id }) => id)));
    return searchSpecies(
      bestFirst(catalog ?? [], ({ id }) => (listed.has(id) ? 2 : 1)),
      q,
    );
  }, [catalog, outings, q]);
}

interface SearchResultsProps {
  q: string;
  filter: FeedFilter;
  onSearchAll: () => void;
}

export function SearchResults({ q, filter, onSearchAll }: SearchResultsProps): ReactElement {
  const species = useMatchingSpecies(q);
  return (
    <>
      {species.length > 0 && (
        <View className="-mt-1">
          <ChipStrip label="Matching species">
            {species.slice(0, SPECIES_OFFERED).map((one) => (
              <SpeciesChip key={one.id} species={one} />
            ))}
          </ChipStrip>
        </View>
      )}
      <PostFeed
        scope={{ filter, q }}
        empty={{
          glyph: SearchX,
          tone: 'faded',
          title: 'No posts found',
          message:
            species.length > 0
              ? 'Try a species above, or another word.'
              : 'Try another word, or fewer.',
          action:
            filter === 'all' ? undefined : { label: 'Search all posts', onPress: onSearchAll },
        }}
      />
    </>
  );
}
