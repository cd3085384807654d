import type { Comment, Post } from '@nature-guide/contract';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import type {
  GalleryRefType,
  PanGestureEvent,
  VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { IconButton, Overlay, AppText, useGestures } from '@/components/ui';
import { usePost } from '@/hooks/usePost';
import { useThread } from '@/hooks/useThread';
import { serverUrl } from '@/lib/api/serverUrl';
import { setScreenState } from '@/runtime/screen';
import type { ViewablePhoto, Viewing } from '@/store/screen';
import { photoLabel } from './photoLabel';
import { Picture } from './Picture';

const PULL_TO_CLOSE = 100;
const LEAST_ZOOM = 6;
/** How many screens a photo's short side can be made to fill, so that a long one can be read. */
const SHORT_SIDE_SCREENS = 1.25;
const CONTROL = 'bg-black/60';

interface Size {
  width: number;
  height: number;
}

function fitInside(screen: Size, { width, height }: Size): Size {
  const scale = Math.min(screen.width / width, screen.height / height);
  return { width: width * scale, height: height * scale };
}

function closePhotoViewer(): void {
  setScreenState({ viewing: null });
}

function closeWhenPulledDown({ translateY, released }: VerticalPullOptions): void {
  'worklet';
  if (released && translateY > PULL_TO_CLOSE) scheduleOnRN(closePhotoViewer);
}

/** `present` is undefined while it is being read, and null once it has gone. */
function useCloseWhenGone(
  opened: Post | Comment,
  present: Post | Comment | null | undefined,
): null {
  const isGone =
    present === null ||
    (present !== undefined &&
      (present.hidden !== null ||
        opened.photoUrls.some((url) => !present.photoUrls.includes(url))));
  useEffect(() => {
    if (isGone) closePhotoViewer();
  }, [isGone]);
  return null;
}

function PostWatch({ post }: { post: Post }): null {
  return useCloseWhenGone(post, usePost(post.id).data);
}

function CommentWatch({ comment }: { comment: Comment }): null {
  const post = usePost(comment.postId).data;
  const { thread } = useThread(comment.postId);
  const present = thread && (thread.comments.find(({ id }) => id === comment.id) ?? null);
  return useCloseWhenGone(comment, post && present);
}

/** Shows photos whole, with swipe, pinch and double-tap zoom, and a pull down to close. */
export function PhotoViewer({ photos, startIndex, owner }: Viewing): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(startIndex);
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gestures = useGestures();
  const shown = photos[index];
  const description = shown?.description;
  const step = (by: number): void =>
    (gallery.current?.setIndex ?? setIndex)((index + by + photos.length) % photos.length);

  // The gallery tells a pull from a pan by its first velocity, which a browser can report as zero.
  const closeWhenPannedDown = ({ translationX, translationY }: PanGestureEvent): void => {
    const isPull = translationY > Math.max(PULL_TO_CLOSE, Math.abs(translationX));
    if (isPull && gallery.current?.getState().scale === 1) closePhotoViewer();
  };

  const largestSizeOf = (photo: ViewablePhoto): Size => {
    const { width, height } = fitInside(screen, photo);
    const fillsShortSide = Math.min(screen.width, screen.height) / Math.min(width, height);
    const zoom = Math.max(LEAST_ZOOM, fillsShortSide * SHORT_SIDE_SCREENS);
    return { width: width * zoom, height: height * zoom };
  };

  const renderPhoto = (photo: ViewablePhoto, position: number): ReactElement => (
    <Picture
      source={serverUrl(photo.url)}
      // The card's copy is already on the device, so there is something to see at once.
      placeholder={photo.cardUrl && { uri: serverUrl(photo.cardUrl) }}
      placeholderContentFit="contain"
      contentFit="contain"
      allowDownscaling={false}
      draggable={false}
      accessible
      accessibilityLabel={photoLabel(photos, position)}
      style={fitInside(screen, photo)}
    />
  );

  return (
    <Overlay label="Photo viewer" onClose={closePhotoViewer}>
      <StatusBar style="light" />
      {owner && ('postId' in owner ? <CommentWatch comment={owner} /> : <PostWatch post={owner} />)}
      <View className="flex-1 bg-[#0C0B0A]">
        {gestures ? (
          <gestures.Gallery
            ref={gallery}
            data={photos}
            initialIndex={index}
            keyExtractor={(photo) => photo.url}
            renderItem={renderPhoto}
            maxScale={photos.map(largestSizeOf)}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            onVerticalPull={closeWhenPulledDown}
            onPanEnd={closeWhenPannedDown}
          />
        ) : (
          <View className="flex-1 items-center justify-center">
            {shown && renderPhoto(shown, index)}
          </View>
        )}
        <View className="absolute right-3" style={{ top: insets.top + 8 }}>
          <IconButton
            glyph={X}
            label="Close"
            tone="white"
            className={CONTROL}
            onPress={closePhotoViewer}
          />
        </View>
        <View
          className={`absolute self-center rounded-full px-3 py-1 ${CONTROL}`}
          style={{ top: insets.top + 16 }}
        >
          <AppText kind="figure" tone="white" aria-live="polite">
            {index + 1} / {photos.length}
          </AppText>
        </View>
        {(description || photos.length > 1) && (
          <View
            className={`absolute inset-x-0 bottom-0 flex-row items-center gap-2 px-3 pt-2 ${CONTROL}`}
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {photos.length > 1 && (
              <IconButton
                glyph={ChevronLeft}
                label="Previous photo"
                tone="white"
                onPress={() => step(-1)}
              />
            )}
            <ScrollView className="max-h-32 flex-1">
              <AppText tone="white" className="text-center">
                {description}
              </AppText>
            </ScrollView>
            {photos.length > 1 && (
              <IconButton
                glyph={ChevronRight}
                label="Next photo"
                tone="white"
                onPress={() => step(1)}
              />
            )}
          </View>
        )}
      </View>
    </Overlay>
  );
}
