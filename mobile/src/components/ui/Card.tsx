import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '@/theme';

const EDGES = {
  plain: 'border-line',
  highlighted: 'border-fern',
  waiting: 'border-dashed border-amber',
  failed: 'border-dashed border-berry',
};

interface CardProps extends ViewProps {
  edge?: keyof typeof EDGES;
}

export function Card({ edge = 'plain', className = '', style, ...view }: CardProps): ReactElement {
  return (
    <View
      className={`rounded-card border bg-paper ${EDGES[edge]} ${className}`}
      style={[SHADOWS.resting, style]}
      {...view}
    />
  );
}
