import { SERVER_PAGES } from '@nature-guide/contract';
import { useLocalSearchParams } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import { lazy, Suspense, type ReactElement } from 'react';
import { SignInNeeded } from '@/components/account/SignInNeeded';
import { EmptyState, Screen } from '@/components/ui';
import { openPage } from '@/lib/api/openPage';
import { useSession } from '@/store/session';

function ToolsMissing(): ReactElement {
  return (
    <EmptyState
      glyph={Shield}
      tone="amber"
      title="Could not load Moderation"
      message="Check your signal, and reload the page."
    />
  );
}

// Only moderators' browsers fetch these.
const ModerationTools = lazy(() =>
  import('./ModerationTools').catch(() => ({ default: ToolsMissing })),
);

function ForModerators({ report }: { report?: string }): ReactElement {
  const { profile, token } = useSession();
  if (!token) return <SignInNeeded subject="the queue, if you are a moderator" />;
  if (profile?.role !== 'moderator') {
    return (
      <EmptyState
        glyph={Shield}
        tone="faded"
        title="For moderators only"
        message="To report a post or comment, open its menu."
        action={{ label: 'Read the community rules', onPress: () => openPage(SERVER_PAGES.rules) }}
      />
    );
  }
  return (
    <Suspense>
      <ModerationTools report={report} />
    </Suspense>
  );
}

export function ModerationScreen(): ReactElement {
  const { report } = useLocalSearchParams<{ report?: string }>();
  return (
    <Screen title={report ? 'Around the report' : 'Moderation'}>
      <ForModerators report={report} />
    </Screen>
  );
}
