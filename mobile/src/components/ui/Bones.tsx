import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** One grey shape of a skeleton. */
export function Bone({ className }: { className: string }): ReactElement {
  return <View className={`bg-well ${className}`} />;
}

interface BonesProps {
  /** What is loading, for screen readers. */
  label: string;
  children: ReactNode;
}

export function Bones({ label, children }: BonesProps): ReactElement {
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
export function RowBones(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Bone className="size-10 rounded-full" />
      <View className="flex-1 gap-2">
        <Bone className="h-3.5 w-2/5 rounded-chip" />
        <Bone className="h-3 w-4/5 rounded-chip" />
      </View>
    </View>
  );
}
