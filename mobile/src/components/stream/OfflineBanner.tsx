import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';

export function OfflineBanner(): ReactElement {
  return <Banner glyph={CloudOff} message="Offline – showing saved posts" />;
}
