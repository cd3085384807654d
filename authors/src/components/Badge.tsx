import type { Tone } from '@nature-guide/contract/palette';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

export function Badge({
  label,
  tone,
  icon: Icon,
}: {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}): ReactElement {
  return (
    <span className="badge" style={{ color: `var(--${tone})` }}>
      {Icon && <Icon />}
      {label}
    </span>
  );
}
