import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Banner, Button } from '@/components/ui';
import { PHOTO_SOURCES, type PhotoPicking } from '@/hooks/usePhotoPicking';

const SOURCES = {
  camera: { label: 'Take photo', glyph: Camera, noun: 'the camera' },
  library: { label: 'Library', glyph: Images, noun: 'your photos' },
};

interface PhotoSourceButtonsProps {
  picker: PhotoPicking;
  /** How many more photos there is room for. */
  limit: number;
}

export function PhotoSourceButtons({ picker, limit }: PhotoSourceButtonsProps): ReactElement {
  const refused = PHOTO_SOURCES.filter((source) => picker.refused[source]);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {PHOTO_SOURCES.map((source) => (
          <Button
            key={source}
            weight="outline"
            label={SOURCES[source].label}
            glyph={SOURCES[source].glyph}
            disabled={picker.refused[source] || picker.busy}
            onPress={() => picker.pick(source, limit)}
            className="min-w-[48%] grow bg-paper"
          />
        ))}
      </View>
      {refused.length > 0 && (
        <Banner
          glyph={Lock}
          message={`Access to ${refused.map((source) => SOURCES[source].noun).join(' and ')} is off.`}
          action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
        />
      )}
      {picker.problems.length > 0 && (
        <Banner
          glyph={TriangleAlert}
          tone="berry"
          message={picker.problems.join('\n')}
          action={{ label: 'OK', onPress: picker.dismissProblems }}
        />
      )}
    </View>
  );
}
