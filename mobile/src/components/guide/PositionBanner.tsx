import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/ui';
import type { PositionProblem } from '@/hooks/usePosition';

const CAUSES: Record<PositionProblem, string> = {
  refused: 'Location is not allowed yet. Turn it on to see yourself on the map.',
  unavailable: 'Location is switched off. Turn it on to see yourself on the map.',
  approximate: 'Precise location is off. Turn it on, and stops open as you reach them.',
  missing: 'Still looking for you. Open sky helps, or tap Next as you go.',
  vague: 'Your location is only a rough guess here. Open sky helps, or tap Next as you go.',
};

const SETTINGS = { label: 'Settings', onPress: () => void Linking.openSettings() };

export function PositionBanner({ problem }: { problem: PositionProblem }): ReactElement {
  const isInSettings = Platform.OS !== 'web' && problem !== 'missing' && problem !== 'vague';
  return (
    <Banner
      glyph={MapPinOff}
      message={CAUSES[problem]}
      action={isInSettings ? SETTINGS : undefined}
    />
  );
}
