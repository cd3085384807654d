import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useAppConfig';
import { scaleBar } from './layout';

interface MapScaleProps {
  zoom: number;
  lat: number;
  bottom: number;
}

const FIGURE = { kind: 'smallFigure', tone: 'faded', maxFontSizeMultiplier: 1.2 } as const;

/** North and the scale bar. The map never turns, so north is always up. */
export function MapScale({ zoom, lat, bottom }: MapScaleProps): ReactElement {
  const { width, label } = scaleBar(zoom, lat, useDistanceUnit());
  return (
    <View
      accessible
      role="img"
      aria-label={`North is up. The scale bar is ${label}.`}
      pointerEvents="none"
      className="absolute left-2 flex-row items-center gap-1 rounded-chip bg-paper px-2 py-1"
      style={{ bottom }}
    >
      <Icon glyph={Navigation2} tone="faded" size={12} />
      <AppText {...FIGURE}>N</AppText>
      <View className="ml-2 h-1.5 border-x border-b border-faded" style={{ width }} />
      <AppText {...FIGURE}>{label}</AppText>
    </View>
  );
}
