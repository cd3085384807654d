import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/lib/api/client';
import { Button } from './Button';
import { Headline, type HeadlineProps } from './Headline';
import type { Glyph } from './Icon';

export interface EmptyStateProps extends HeadlineProps {
  glyph: Glyph;
  action?: { label: string; onPress: () => void };
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyState({ action, ...headline }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <Headline {...headline} />
      {action && <Button weight="outline" className="mt-2" {...action} />}
    </View>
  );
}

interface LoadFailureProps {
  /** Completes "Could not load …". */
  subject: string;
  error: unknown;
  onRetry: () => unknown;
}

export function LoadFailure({ subject, error, onRetry }: LoadFailureProps): ReactElement {
  return (
    <EmptyState
      glyph={CloudOff}
      tone="amber"
      title={`Could not load ${subject}`}
      message={messageOf(error)}
      action={{ label: 'Try again', onPress: () => void onRetry() }}
    />
  );
}
