import { useRecyclingState } from '@shopify/flash-list';
import { lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, AppText, useDeliberateTap } from '@/components/ui';

const FOLDED_LINES = 6;
// A rough count of lines, made without measuring so that a card has its height on first layout.
const UNITS_PER_LINE = 40;

// Few texts have a link, so the library that finds them is fetched for the first that does.
const LinkedText = lazy(() =>
  import('./LinkedText').catch(() => ({
    default: ({ text }: { text: string }): ReactNode => text,
  })),
);

function isLong(text: string): boolean {
  const lines = text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / UNITS_PER_LINE)), 0);
  return lines > FOLDED_LINES + 2;
}

interface FoldedTextProps {
  text: string;
  /** Never folds. */
  isWhole?: boolean;
  /** A shortcut for fingers. Screen readers skip the text: they get it from the link that does the same. */
  onPress?: () => void;
}

/** What a person wrote, folded when it is long. */
export function FoldedText({ text, isWhole, onPress }: FoldedTextProps): ReactElement {
  const [unfolded, setUnfolded] = useRecyclingState(false, [text]);
  const tap = useDeliberateTap(() => onPress?.());
  const folds = !isWhole && isLong(text);
  const hasLink = /https?:\/\//i.test(text);
  return (
    <View>
      <AppText
        numberOfLines={folds && !unfolded ? FOLDED_LINES : undefined}
        className="overflow-hidden"
        onPress={onPress && tap.onPress}
        aria-hidden={Boolean(onPress) && !hasLink}
        suppressHighlighting
      >
        {hasLink ? (
          <Suspense fallback={text}>
            <LinkedText text={text} />
          </Suspense>
        ) : (
          text
        )}
      </AppText>
      {folds && (
        <Touchable
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className="-mb-2 min-h-11 justify-center self-start"
        >
          <AppText kind="smallLabel" tone="fern">
            {unfolded ? 'Show less' : 'Show more'}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
