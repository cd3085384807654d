import type { Outing } from '@nature-guide/contract';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { postAbout } from '@/components/explore/actions';
import { Button, IconDisc, Words } from '@/components/ui';
import { useTakenMark } from '@/hooks/useTaken';

export function FinishCard({ outing }: { outing: Outing }): ReactElement {
  const { mark } = useTakenMark(outing.id);
  return (
    <ScrollView className="grow-0" contentContainerClassName="gap-2 p-4 pb-2">
      <View className="mb-2 flex-row items-center gap-3">
        <IconDisc glyph={Flag} />
        <View className="flex-1">
          <Words role="heading" aria-level={2} kind="heading">
            Outing finished
          </Words>
          <Words kind="small" tone="faded">
            What did you see out there?
          </Words>
        </View>
      </View>
      <Button glyph={Check} label="Mark as taken" onPress={mark} />
      <Button
        weight="outline"
        glyph={Camera}
        label="Post a photo"
        onPress={() => postAbout(outing)}
      />
    </ScrollView>
  );
}
