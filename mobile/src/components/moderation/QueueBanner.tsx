import { LIMITS } from '@nature-guide/contract';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useModeration';
import { counted } from '@/utils/wording';

/** Tells a moderator what awaits them. */
export function QueueBanner(): ReactElement | null {
  const { openReports, submittedProposals } = useQueueCounts();
  const atLeast = openReports < LIMITS.countedReports ? '' : 'At least ';
  const waiting = [
    openReports && atLeast + counted(openReports, 'open report'),
    submittedProposals && counted(submittedProposals, 'proposed outing'),
  ].filter(Boolean);
  if (waiting.length === 0) return null;
  return (
    <View className="px-4 pb-3">
      <Banner
        glyph={Flag}
        message={waiting.join(' and ')}
        action={{ label: 'Review', onPress: () => router.navigate('/moderation') }}
      />
    </View>
  );
}
