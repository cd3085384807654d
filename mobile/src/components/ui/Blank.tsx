import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { messageOf } from '@/lib/api/client';
import type { Tint } from './Badge';
import { Button } from './Button';
import type { Glyph } from './Icon';
import { IconDisc } from './IconDisc';
import { Words } from './Words';

export interface BlankProps {
  glyph: Glyph;
  tone?: Tint;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ glyph, tone, title, message, action }: BlankProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <IconDisc glyph={glyph} tone={tone} />
      <Words role="heading" aria-level={2} kind="heading" className="mt-2 text-center">
        {title}
      </Words>
      {message ? (
        <Words tone="faded" className="text-center">
          {message}
        </Words>
      ) : null}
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
    <Blank
      glyph={CloudOff}
      tone="amber"
      title={`Could not load ${subject}`}
      message={messageOf(error)}
      action={{ label: 'Try again', onPress: () => void onRetry() }}
    />
  );
}
