import {
  ACTIVITY_LABELS,
  KIND_LABELS,
  type Activity,
  type ListedProposal,
  type WaypointKind,
} from '@nature-guide/contract';
import type { Tone } from '@nature-guide/contract/palette';
import {
  Bike,
  CalendarDays,
  Footprints,
  Kayak,
  Landmark,
  Leaf,
  Trees,
  Utensils,
  type LucideIcon,
} from 'lucide-react';

export interface Look {
  label: string;
  icon: LucideIcon;
}

// A draft may hold any text in place of a choice.
export const ACTIVITY_LOOKS: Record<string, Look> = {
  walking: { label: ACTIVITY_LABELS.walking, icon: Footprints },
  biking: { label: ACTIVITY_LABELS.biking, icon: Bike },
  paddling: { label: ACTIVITY_LABELS.paddling, icon: Kayak },
  hammocking: { label: ACTIVITY_LABELS.hammocking, icon: Trees },
} satisfies Record<Activity, Look>;

export const KIND_LOOKS: Record<string, Look> = {
  nature: { label: KIND_LABELS.nature, icon: Leaf },
  food_drink: { label: KIND_LABELS.food_drink, icon: Utensils },
  landmark: { label: KIND_LABELS.landmark, icon: Landmark },
  event: { label: KIND_LABELS.event, icon: CalendarDays },
} satisfies Record<WaypointKind, Look>;

export function stateOf({ state, note, outing }: ListedProposal): { label: string; tone: Tone } {
  const isOffered = outing.status === 'published';
  if (state === 'submitted') {
    return { label: isOffered ? 'Published · changes in review' : 'In review', tone: 'amber' };
  }
  if (state === 'returned' || note) {
    return { label: isOffered ? 'Published · changes returned' : 'Returned', tone: 'berry' };
  }
  if (outing.status === 'retired') return { label: 'Retired', tone: 'faded' };
  if (!isOffered) return { label: 'Draft', tone: 'faded' };
  return { label: state === 'draft' ? 'Published · changes not sent' : 'Published', tone: 'fern' };
}
