import { outingPath, type Outing } from '@nature-guide/contract';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PostFeed } from '@/components/stream/PostFeed';
import { Banner, Button, IconButton, Screen, Segments } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTakenMark } from '@/hooks/useTaken';
import { useStoredWalk } from '@/hooks/useWalk';
import { canResume } from '@/lib/guide/walk';
import { postAbout, shareOuting } from './actions';
import { OutingAbout } from './OutingAbout';

const TABS = [
  { value: 'about', label: 'About' },
  { value: 'stream', label: 'Stream' },
] as const;

export function OutingScreen({ outing }: { outing: Outing }): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('about');
  const { record, mark } = useTakenMark(outing.id);
  const isOffered = outing.status === 'published';
  const { walks } = useAccount();
  const walk = useStoredWalk(outing.id);
  const isUnderWay = walk !== null && canResume(walk);
  const resume = (): void => router.push(`${outingPath(outing.id)}/guide`);
  const start = (): void => {
    void walks.forget(outing.id);
    resume();
  };
  const footer =
    tab === 'stream' ? (
      <Button glyph={Camera} label="Post" onPress={() => postAbout(outing)} />
    ) : (
      <View className="flex-row flex-wrap gap-2">
        {isUnderWay && (
          <View className="w-full">
            <Banner
              glyph={Route}
              tone="river"
              message="You are partway through."
              action={{ label: 'Begin again', onPress: start }}
            />
          </View>
        )}
        <Button
          className="grow"
          weight="outline"
          tone="river"
          label="Mark as taken"
          onPress={mark}
        />
        <Button
          className="grow-[6]"
          glyph={Navigation}
          label={isUnderWay ? 'Resume' : 'Start'}
          onPress={isUnderWay ? resume : start}
        />
      </View>
    );
  return (
    <Screen
      title={tab === 'about' ? 'Outing' : outing.title}
      actions={
        <IconButton
          glyph={Share2}
          label="Share"
          tone="ink"
          onPress={() => shareOuting(outing, 'An outing to try')}
        />
      }
      footer={(isOffered || isUnderWay) && footer}
    >
      <View className="px-4 pb-3">
        <Segments options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'about' ? (
        <OutingAbout outing={outing} record={record} />
      ) : (
        <PostFeed
          scope={{ filter: 'all', outingId: outing.id }}
          empty={{
            glyph: Camera,
            title: 'No posts from here yet',
            message: 'Share what you see on this outing.',
          }}
        />
      )}
    </Screen>
  );
}
