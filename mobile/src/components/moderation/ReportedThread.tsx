import { postPath, type Comment, type Post } from '@nature-guide/contract';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { PhotoGrid } from '@/components/shared/PhotoGrid';
import { PostSkeleton } from '@/components/stream/PostSkeleton';
import { Badge, Button, Card, LoadFailure } from '@/components/ui';
import { useReportedThread } from '@/hooks/useModeration';

const STATUS_NOTES = { visible: null, hidden: 'Hidden', deleted: 'Deleted' };

function ItemCard({
  item,
  isReported,
}: {
  item: Post | Comment;
  isReported: boolean;
}): ReactElement {
  return (
    <Card role="article" className={`gap-2.5 p-3 ${'postId' in item ? 'ml-6' : ''}`}>
      <View className="flex-row">
        <Byline
          author={item.author}
          time={item.createdAt}
          notes={[STATUS_NOTES[item.status]]}
          badges={isReported && <Badge glyph={Flag} label="Reported" tone="amber" />}
        />
      </View>
      <FoldedText text={item.text} />
      <PhotoGrid photos={item.photos} />
    </Card>
  );
}

/** The post and the comments around a reported item, with those that the stream would leave out. */
export function ReportedThread({ targetId }: { targetId: string }): ReactElement {
  const { data, error, refetch } = useReportedThread(targetId);
  if (!data && error) return <LoadFailure subject="this post" error={error} onRetry={refetch} />;
  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-1">
      {data ? (
        [data.post, ...data.comments].map((item) => (
          <ItemCard key={item.id} item={item} isReported={item.id === targetId} />
        ))
      ) : (
        <PostSkeleton count={1} />
      )}
      {data?.post.status === 'visible' && (
        <Button
          weight="text"
          label="Open it in the stream"
          onPress={() => router.navigate(postPath(data.post.id))}
        />
      )}
    </ScrollView>
  );
}
