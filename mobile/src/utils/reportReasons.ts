import type { ReportReason } from '@nature-guide/contract';

export const REASON_WORDS: Record<ReportReason, { title: string; detail: string }> = {
  spam: { title: 'Spam', detail: 'Advertising, scams or repeats' },
  offensive: { title: 'Offensive', detail: 'Hateful, cruel or not fit for children' },
  unsafe: { title: 'Unsafe', detail: 'Puts people or wildlife at risk' },
  other: { title: 'Other', detail: 'Breaks the rules in another way' },
};
