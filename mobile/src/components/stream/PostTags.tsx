import { outingPath, speciesPath, type Post, type SpeciesLabel } from '@nature-guide/contract';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { SPECIES_GLYPHS } from '@/components/shared/speciesGlyphs';
import { Chip, ChipRow } from '@/components/ui';

interface SpeciesChipProps {
  species: SpeciesLabel;
  isGuess?: boolean;
}

export function SpeciesChip({ species, isGuess }: SpeciesChipProps): ReactElement {
  const label = isGuess ? `Guess: ${species.commonName}` : species.commonName;
  return (
    <Chip
      glyph={SPECIES_GLYPHS[species.group]}
      tone="fern"
      label={label}
      spokenLabel={isGuess ? label : `Species: ${label}`}
      onPress={() => router.navigate(speciesPath(species.id))}
    />
  );
}

type PostTagsProps = Partial<Pick<Post, 'outing' | 'species' | 'hidePlace'>> & {
  isGuess?: boolean;
};

export function PostTags({
  outing,
  species,
  hidePlace,
  isGuess,
}: PostTagsProps): ReactElement | null {
  if (!outing && !species) return null;
  const outingLabel =
    outing?.status === 'retired' ? `No longer offered: ${outing.title}` : outing?.title;
  return (
    <ChipRow>
      {outing && outingLabel && (
        <Chip
          glyph={hidePlace ? Lock : MapPin}
          tone="river"
          label={hidePlace ? `Only you: ${outingLabel}` : outingLabel}
          spokenLabel={`${hidePlace ? 'Outing, shown only to you' : 'Outing'}: ${outingLabel}`}
          onPress={() => router.navigate(outingPath(outing.id))}
        />
      )}
      {species && <SpeciesChip species={species} isGuess={isGuess} />}
    </ChipRow>
  );
}
