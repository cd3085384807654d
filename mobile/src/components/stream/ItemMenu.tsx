import { REPORT_REASONS, shownName } from '@nature-guide/contract';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { askToSuspend } from '@/components/moderation/SuspendDialog';
import { Row, Sheet } from '@/components/ui';
import { useAccount, useScreenState } from '@/hooks/useAccount';
import { useIsModerator } from '@/hooks/useModeration';
import type { MenuItem } from '@/store/screen';
import { REASON_WORDS } from '@/utils/reportReasons';
import {
  blockAuthor,
  canRemove,
  closeItemMenu,
  deleteItem,
  editItem,
  hideItem,
  kindOf,
  sendReport,
  startReport,
} from './itemActions';

function ModeratorRows({ item }: { item: MenuItem }): ReactElement | null {
  if (!useIsModerator()) return null;
  const suspend = (): void => {
    closeItemMenu();
    askToSuspend(item.author);
  };
  return (
    <>
      <Row
        glyph={EyeOff}
        tone="river"
        title={`Hide ${kindOf(item)}`}
        trailing={null}
        onPress={() => hideItem(item)}
      />
      {item.author.role !== 'moderator' && (
        <Row
          glyph={UserX}
          tone="river"
          title={`Suspend ${shownName(item.author)}`}
          onPress={suspend}
        />
      )}
    </>
  );
}

function ReaderRows({ item }: { item: MenuItem }): ReactElement {
  const account = useAccount();
  return (
    <>
      <Row
        glyph={Flag}
        tone="amber"
        title={`Report ${kindOf(item)}`}
        onPress={() => startReport(item)}
      />
      {canRemove(account, item) && (
        <Row
          glyph={Trash}
          tone="berry"
          title="Remove comment"
          trailing={null}
          onPress={() => void deleteItem(item)}
        />
      )}
      <Row
        glyph={Ban}
        tone="berry"
        title={`Block ${shownName(item.author)}`}
        trailing={null}
        onPress={() => blockAuthor(item)}
      />
    </>
  );
}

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
      title={isMine ? `Your ${kind}` : `${shownName(item.author)}’s ${kind}`}
      onClose={closeItemMenu}
    >
      <View className="px-1">
        {isMine ? (
          <>
            <Row
              glyph={Pencil}
              tone="fern"
              title={`Edit ${kind}`}
              trailing={null}
              onPress={() => editItem(item)}
            />
            <Row
              glyph={Trash}
              tone="berry"
              title={`Delete ${kind}`}
              trailing={null}
              onPress={() => void deleteItem(item)}
            />
          </>
        ) : (
          <>
            <ModeratorRows item={item} />
            <ReaderRows item={item} />
          </>
        )}
      </View>
    </Sheet>
  );
}
