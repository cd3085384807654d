import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, ChipRow } from '@/components/ui';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <AppText role="heading" aria-level={3} kind="label">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function ChipSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Section title={title}>
      <ChipRow>{children}</ChipRow>
    </Section>
  );
}
