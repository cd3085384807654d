import {
  createContext,
  use,
  useEffect,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform, Text } from 'react-native';
import { inRem, LINE_HEIGHTS } from '@/theme/typography';

const STYLES = {
  display: { classes: 'font-strong text-30', size: 30 },
  title: { classes: 'font-strong text-24', size: 24 },
  heading: { classes: 'font-strong text-20', size: 20 },
  subheading: { classes: 'font-strong text-18', size: 18 },
  lead: { classes: 'font-text text-18', size: 18 },
  body: { classes: 'font-text text-16', size: 16 },
  label: { classes: 'font-strong text-16', size: 16 },
  small: { classes: 'font-text text-14', size: 14 },
  smallLabel: { classes: 'font-strong text-14', size: 14 },
  caption: { classes: 'font-text text-12', size: 12 },
  captionLabel: { classes: 'font-strong text-12', size: 12 },
  figure: { classes: 'font-figure text-14', size: 14 },
  smallFigure: { classes: 'font-figure text-12', size: 12 },
} as const;

const TONES = {
  ink: 'text-ink',
  faded: 'text-faded',
  fern: 'text-fern',
  amber: 'text-amber',
  river: 'text-river',
  berry: 'text-berry',
  onFill: 'text-onFill',
  white: 'text-white',
} as const;

export type TextTone = keyof typeof TONES;

export interface AppTextProps extends ComponentProps<typeof Text> {
  kind?: keyof typeof STYLES;
  tone?: TextTone;
}

/** A browser speaks an alert as it appears. A phone has to be told to. */
function SpokenText(text: ComponentProps<typeof Text>): ReactElement {
  const message = String(text.children);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <Text {...text} />;
}

const GrowthLimit = createContext<number | undefined>(undefined);

/** Holds what never scrolls away. Its text grows less, which leaves large text room to be read. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <GrowthLimit value={1.3}>{children}</GrowthLimit>;
}

/** A browser knows nothing of `maxFontSizeMultiplier`, so there it is said in CSS. */
function limitedInCss(size: keyof typeof LINE_HEIGHTS, limit: number): object {
  const limited = (points: number): string => `min(${inRem(points)}, ${points * limit}px)`;
  return { fontSize: limited(size), lineHeight: limited(LINE_HEIGHTS[size]) };
}

/** The app's one text component. */
export function AppText({
  kind = 'body',
  tone = 'ink',
  className = '',
  ...text
}: AppTextProps): ReactElement {
  const Shown = text.role === 'alert' ? SpokenText : Text;
  const { classes, size } = STYLES[kind];
  const limit = text.maxFontSizeMultiplier ?? use(GrowthLimit);
  return (
    <Shown
      className={`${classes} ${TONES[tone]} ${className}`}
      maxFontSizeMultiplier={limit}
      {...text}
      {...(Platform.OS === 'web' && limit
        ? { style: [limitedInCss(size, limit), text.style] }
        : null)}
    />
  );
}
