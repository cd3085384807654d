import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/ui';
import type { PositionProblem } from '@/hooks/usePosition';

const CAUSES: Record<PositionProblem, string> = {
  refused: 'Location is not allowed, so you are not shown on the map.',
  unavailable: 'Location is switched off, so you are not shown on the map.',
  approximate: 'Precise location is off, so waypoints cannot open as you reach them.',
};

const SETTINGS = { label: 'Settings', onPress: () => void Linking.openSettings() };

export function PositionBanner({ problem }: { problem: PositionProblem }): ReactElement {
  return (
    <Banner
      glyph={MapPinOff}
      message={CAUSES[problem]}
      action={Platform.OS === 'web' ? undefined : SETTINGS}
    />
  );
}
