import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';

export function RetiredBanner(): ReactElement {
  return <Banner glyph={Archive} message="No longer offered" />;
}
