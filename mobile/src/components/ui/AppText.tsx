import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo, Text } from 'react-native';

const STYLES = {
  display: 'font-strong text-30',
  title: 'font-strong text-24',
  heading: 'font-strong text-20',
  subheading: 'font-strong text-18',
  lead: 'font-text text-18',
  body: 'font-text text-16',
  label: 'font-strong text-16',
  small: 'font-text text-14',
  smallLabel: 'font-strong text-14',
  caption: 'font-text text-12',
  captionLabel: 'font-strong text-12',
  figure: 'font-figure text-14',
  smallFigure: 'font-figure text-12',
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

/** The app's one text component. */
export function AppText({
  kind = 'body',
  tone = 'ink',
  className = '',
  ...text
}: AppTextProps): ReactElement {
  const Shown = text.role === 'alert' ? SpokenText : Text;
  return <Shown className={`${STYLES[kind]} ${TONES[tone]} ${className}`} {...text} />;
}
