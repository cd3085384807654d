import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** One grey shape of a skeleton. */
export function SkeletonShape({ className }: { className: string }): ReactElement {
  return <View className={`bg-well ${className}`} />;
}

interface SkeletonProps {
  /** What is loading, for screen readers. */
  label: string;
  children: ReactNode;
}

export function Skeleton({ label, children }: SkeletonProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="gap-3 web:motion-safe:animate-pulse"
    >
      {children}
    </View>
  );
}

/** The skeleton of an avatar beside two lines of text. */
export function RowSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonShape className="size-10 rounded-full" />
      <View className="flex-1 gap-2">
        <SkeletonShape className="h-3.5 w-2/5 rounded-chip" />
        <SkeletonShape className="h-3 w-4/5 rounded-chip" />
      </View>
    </View>
  );
}
