import type { Photo } from '@nature-guide/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Touchable, AppText } from '@/components/ui';
import type { Change } from '@/hooks/useDraft';
import type { PhotoPicking } from '@/hooks/usePhotoPicking';
import { useShownPhotos } from '@/hooks/useShownPhotos';
import type { AttachedPhoto, Writing } from '@/lib/outbox';
import { usePalette } from '@/theme';
import { DescribeDialog } from './DescribeDialog';
import { PhotoPreview } from './PhotoPreview';

const OPEN_TILE =
  'flex-1 items-center justify-center rounded-chip border border-dashed border-faded';

interface PhotoTrayProps {
  photos: AttachedPhoto[];
  picker: PhotoPicking;
  change: Change<Writing>;
}

export function PhotoTray({ photos, picker, change }: PhotoTrayProps): ReactElement | null {
  const { fern } = usePalette();
  const [openName, setOpenName] = useState<string | null>(null);
  const shown = useShownPhotos(photos);
  if (photos.length === 0 && !picker.busy) return null;
  const room = picker.limit - photos.length;
  const openIndex = photos.findIndex(({ name }) => name === openName);
  const opened = shown[openIndex];
  const openSource = picker.refused.library ? 'camera' : 'library';

  const remove = (name: string): void =>
    change((content) => ({ photos: content.photos.filter((photo) => photo.name !== name) }));
  const describe = (name: string, description: string): void =>
    change((content) => ({
      photos: content.photos.map((photo) =>
        photo.name === name ? { ...photo, description } : photo,
      ),
    }));
  const move = (name: string, to: number): void =>
    change((content) => {
      const others = content.photos.filter((photo) => photo.name !== name);
      const moved = content.photos.filter((photo) => photo.name === name);
      return { photos: [...others.slice(0, to), ...moved, ...others.slice(to)] };
    });

  return (
    <View className="-m-1 flex-row flex-wrap items-end">
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.name}
          photo={shown[index] as Photo}
          number={index + 1}
          onDescribe={() => setOpenName(photo.name)}
          onRemove={() => remove(photo.name)}
        />
      ))}
      {room > 0 && picker.busy && (
        <Slot>
          <View className={OPEN_TILE}>
            <ActivityIndicator aria-label="Preparing photos" color={fern} />
          </View>
        </Slot>
      )}
      {room > 0 && !picker.busy && !picker.refused[openSource] && (
        <Slot>
          <Touchable
            aria-label="Add a photo"
            onPress={() => picker.pick(openSource)}
            className={OPEN_TILE}
          >
            <Icon glyph={Plus} />
          </Touchable>
        </Slot>
      )}
      <AppText kind="smallFigure" tone="faded" className="ml-auto p-1">
        {photos.length} of {picker.limit}
      </AppText>
      {opened && openName && (
        <DescribeDialog
          photo={opened}
          place={{ index: openIndex, count: photos.length }}
          onSave={(description) => describe(openName, description)}
          onMove={(to) => move(openName, to)}
          onClose={() => setOpenName(null)}
        />
      )}
    </View>
  );
}

/** A quarter of the tray's width. */
function Slot({ children }: { children: ReactNode }): ReactElement {
  return <View className="aspect-square w-1/4 p-1">{children}</View>;
}

interface ThumbnailProps {
  photo: Photo;
  number: number;
  onDescribe: () => void;
  onRemove: () => void;
}

function Thumbnail({ photo, number, onDescribe, onRemove }: ThumbnailProps): ReactElement {
  const { description } = photo;
  return (
    <Slot>
      <Touchable
        aria-label={
          description
            ? `Photo ${number}: ${description}. Edit description`
            : `Describe photo ${number}`
        }
        onPress={onDescribe}
        className="flex-1 overflow-hidden rounded-chip bg-well"
      >
        <PhotoPreview photo={photo} style={{ flex: 1 }} />
        <View className="absolute inset-x-0 bottom-0 items-center bg-black/70 py-0.5">
          <AppText kind="caption" tone="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {description ? 'Described' : 'Describe'}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Remove photo ${number}`}
        onPress={onRemove}
        className="absolute -right-0.5 -top-0.5 size-11 items-center justify-center"
      >
        <View className="size-6 items-center justify-center rounded-full bg-black/80">
          <Icon glyph={X} tone="white" size={14} />
        </View>
      </Touchable>
    </Slot>
  );
}
