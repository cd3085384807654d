import { LIMITS, withThousands } from '@nature-guide/contract';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SuspendedBanner } from '@/components/moderation/SuspendedBanner';
import { Chip, IconButton, Segments, TabScreen, type EmptyStateProps } from '@/components/ui';
import { useOpenQuestionCount } from '@/hooks/useAnswers';
import { usePendingPosts } from '@/hooks/useOutbox';
import { withAccount } from '@/runtime/signInGate';
import { LiveStatus } from './LiveStatus';
import { PostFeed } from './PostFeed';
import { RepliesBell } from './RepliesBell';
import { SearchBar, SearchResults } from './StreamSearch';

const SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'questions', label: 'Questions' },
  { value: 'naturalists', label: 'Naturalists' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];
type StreamFilter = Segment | 'unanswered';

const compose = (): void => withAccount('post', () => router.navigate('/compose'));

const EMPTY_STATES: Record<StreamFilter, EmptyStateProps> = {
  all: {
    glyph: Binoculars,
    title: 'Nothing spotted yet',
    message: 'Be the first to share what you saw outside.',
    action: { label: 'Share a sighting', onPress: compose },
  },
  questions: {
    glyph: CircleQuestionMark,
    tone: 'amber',
    title: 'No questions yet',
    message: 'Not sure what you saw? Local naturalists will help.',
    action: { label: 'Ask a question', onPress: compose },
  },
  unanswered: {
    glyph: Check,
    title: 'Every question has an answer',
    message: 'New ones appear here as they are asked.',
  },
  naturalists: {
    glyph: BadgeCheck,
    title: 'No word from naturalists yet',
    message: 'Their posts, and posts that they reply to, gather here.',
    action: { label: 'Ask a question', onPress: compose },
  },
};

function NeedsAnswerChip({ isOn, onPress }: { isOn: boolean; onPress: () => void }): ReactElement {
  const count = useOpenQuestionCount();
  const figure =
    count === undefined
      ? ''
      : ` · ${withThousands(count)}${count < LIMITS.countedQuestions ? '' : '+'}`;
  return (
    <Chip
      glyph={isOn ? Check : CircleQuestionMark}
      tone="amber"
      label={`Needs an answer${figure}`}
      selected={isOn}
      onPress={onPress}
    />
  );
}

export function StreamScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('all');
  const [needsAnswer, setNeedsAnswer] = useState(false);
  const filter = segment === 'questions' && needsAnswer ? 'unanswered' : segment;
  // Null while the search field is closed.
  const [q, setQ] = useState<string | null>(null);
  const [visited, setVisited] = useState<StreamFilter[]>([filter]);
  if (!visited.includes(filter)) setVisited([...visited, filter]);

  // A post just written is shown to its author, whichever filter they wrote it from.
  const newestWrittenAt =
    usePendingPosts().find(({ item }) => !item.isPublished)?.item.createdAt ?? 0;
  const [seenWrittenAt, setSeenWrittenAt] = useState(newestWrittenAt);
  if (newestWrittenAt > seenWrittenAt) {
    setSeenWrittenAt(newestWrittenAt);
    setSegment('all');
    setQ(null);
  }

  const actions = (
    <>
      {q === null && <IconButton raised glyph={Search} label="Search" onPress={() => setQ('')} />}
      <RepliesBell />
    </>
  );
  const chipAbove = (each: StreamFilter, isShown: boolean): ReactElement | false =>
    (each === 'questions' || each === 'unanswered') && (
      <View className="-mt-1 min-h-13 flex-row px-4 pb-2">
        {isShown && (
          <NeedsAnswerChip isOn={needsAnswer} onPress={() => setNeedsAnswer(!needsAnswer)} />
        )}
      </View>
    );

  return (
    <TabScreen title="Stream" subtitle={<LiveStatus />} actions={actions}>
      {q !== null && <SearchBar onSearch={setQ} onClose={() => setQ(null)} />}
      <SuspendedBanner />
      <View className="px-4 pb-3">
        <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      <View className="flex-1">
        {visited.map((each) => {
          const isShown = each === filter && !q;
          // A feed out of sight stays mounted and laid out, which is what keeps its place.
          return (
            <View
              key={each}
              aria-hidden={!isShown}
              className={`absolute inset-0 ${isShown ? '' : 'pointer-events-none opacity-0 web:invisible'}`}
            >
              {chipAbove(each, isShown)}
              <PostFeed scope={{ filter: each }} empty={EMPTY_STATES[each]} isShown={isShown} />
            </View>
          );
        })}
        {q ? (
          <View key={`${filter} ${q}`} className="flex-1">
            {chipAbove(filter, true)}
            <SearchResults q={q} filter={filter} onSearchAll={() => setSegment('all')} />
          </View>
        ) : null}
      </View>
    </TabScreen>
  );
}
