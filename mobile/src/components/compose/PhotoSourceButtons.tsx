import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Banner, Button } from '@/components/ui';
import type { PhotoPicking } from '@/hooks/usePhotoPicking';

const SOURCES = [
  { source: 'camera', label: 'Take photo', glyph: Camera, noun: 'the camera' },
  { source: 'library', label: 'Library', glyph: Images, noun: 'your photos' },
] as const;

export function PhotoSourceButtons({ picker }: { picker: PhotoPicking }): ReactElement {
  const refused = SOURCES.filter(({ source }) => picker.refused[source]);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {SOURCES.map(({ source, label, glyph }) => (
          <Button
            key={source}
            weight="outline"
            label={label}
            glyph={glyph}
            disabled={picker.refused[source] || picker.busy}
            onPress={() => picker.pick(source)}
            className="min-w-[40%] grow bg-paper"
          />
        ))}
      </View>
      {refused.length > 0 && (
        <Banner
          glyph={Lock}
          message={`We need your OK to use ${refused.map(({ noun }) => noun).join(' and ')}.`}
          action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
        />
      )}
    </View>
  );
}

/** What became of the files that were last picked, pasted or dropped. */
export function PhotoMessages({ picker }: { picker: PhotoPicking }): ReactElement | null {
  const { problems, notes, dismissMessages } = picker;
  if (problems.length + notes.length === 0) return null;
  return (
    <Banner
      glyph={problems.length > 0 ? TriangleAlert : Images}
      tone={problems.length > 0 ? 'berry' : 'amber'}
      message={[...problems, ...notes].join('\n')}
      action={{ label: 'OK', onPress: dismissMessages }}
    />
  );
}
