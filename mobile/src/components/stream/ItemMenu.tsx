import { REPORT_REASONS } from '@nature-guide/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Sheet } from '@/components/ui';
import { useAccount, useScreenState } from '@/hooks/useAccount';
import { REASON_WORDS } from '@/utils/reportReasons';
import {
  blockAuthor,
  closeItemMenu,
  deleteItem,
  kindOf,
  sendReport,
  startReport,
} from './itemActions';

/** The menu of a post or a comment. The root layout renders it once. */
export function ItemMenu(): ReactElement | null {
  const menu = useScreenState((state) => state.menu);
  const viewerId = useAccount().id;
  if (!menu) return null;
  const { item, step } = menu;
  const kind = kindOf(item);

  if (step === 'reasons') {
    return (
      <Sheet title={`What is wrong with this ${kind}?`} onClose={closeItemMenu}>
        <View className="px-1">
          {REPORT_REASONS.map((reason) => (
            <Row key={reason} {...REASON_WORDS[reason]} onPress={() => sendReport(item, reason)} />
          ))}
        </View>
      </Sheet>
    );
  }
  const isMine = item.profileId === viewerId;
  return (
    <Sheet
      title={isMine ? `Your ${kind}` : `${item.author.displayName}’s ${kind}`}
      onClose={closeItemMenu}
    >
      <View className="px-1">
        {isMine ? (
          <Row
            glyph={Trash}
            tone="berry"
            title={`Delete ${kind}`}
            trailing={null}
            onPress={() => void deleteItem(item)}
          />
        ) : (
          <>
            <Row
              glyph={Flag}
              tone="amber"
              title={`Report ${kind}`}
              onPress={() => startReport(item)}
            />
            <Row
              glyph={Ban}
              tone="berry"
              title={`Block ${item.author.displayName}`}
              trailing={null}
              onPress={() => blockAuthor(item)}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}
