import {
  ACTIVITY_LABELS,
  KIND_LABELS,
  type Activity,
  type DurationBucket,
  type WaypointKind,
} from '@nature-guide/contract';
import Bike from 'lucide-react-native/icons/bike';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import Kayak from 'lucide-react-native/icons/kayak';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Glyph } from '@/components/ui';

interface Look {
  label: string;
  glyph: Glyph;
}

export const ACTIVITY_LOOKS: Record<Activity, Look> = {
  walking: { label: ACTIVITY_LABELS.walking, glyph: Footprints },
  biking: { label: ACTIVITY_LABELS.biking, glyph: Bike },
  paddling: { label: ACTIVITY_LABELS.paddling, glyph: Kayak },
  hammocking: { label: ACTIVITY_LABELS.hammocking, glyph: Trees },
};

export const KIND_LOOKS: Record<WaypointKind, Look & { heading: string }> = {
  nature: { label: KIND_LABELS.nature, heading: 'Nature', glyph: Leaf },
  food_drink: { label: KIND_LABELS.food_drink, heading: 'Food and drink', glyph: Utensils },
  landmark: { label: KIND_LABELS.landmark, heading: 'Landmarks', glyph: Landmark },
  event: { label: KIND_LABELS.event, heading: 'Events', glyph: CalendarDays },
};

export const DURATION_LABELS: Record<DurationBucket, string> = {
  lt1h: 'Under 1 h',
  '1to3h': '1–3 h',
  half: 'Half day',
  full: 'Full day',
};
