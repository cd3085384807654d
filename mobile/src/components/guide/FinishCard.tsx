import type { Outing } from '@nature-guide/contract';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { postAbout } from '@/components/explore/actions';
import { Button, Icon, IconDisc, AppText } from '@/components/ui';
import { useTakenMark } from '@/hooks/useTaken';

export function FinishCard({ outing }: { outing: Outing }): ReactElement {
  const { isTakenToday, mark } = useTakenMark(outing.id);
  return (
    <View className="gap-2 pb-2">
      <View className="mb-2 flex-row items-center gap-3">
        <IconDisc glyph={Flag} />
        <View className="flex-1">
          <AppText role="heading" aria-level={2} kind="heading">
            Outing finished
          </AppText>
          <AppText kind="small" tone="faded">
            What did you see out there?
          </AppText>
        </View>
      </View>
      {isTakenToday ? (
        <View className="min-h-12 flex-row items-center justify-center gap-2 rounded-button bg-river/10">
          <Icon glyph={Check} tone="river" />
          <AppText kind="label" tone="river">
            Taken today
          </AppText>
        </View>
      ) : (
        <Button label="Mark as taken" onPress={mark} />
      )}
      <Button
        weight={isTakenToday ? 'filled' : 'outline'}
        glyph={Camera}
        label="Post a photo"
        onPress={() => postAbout(outing)}
      />
    </View>
  );
}
