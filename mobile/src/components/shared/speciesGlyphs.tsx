import type { SpeciesGroup } from '@nature-guide/contract';
import type { LucideProps } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Bug from 'lucide-react-native/icons/bug';
import Fish from 'lucide-react-native/icons/fish';
import Leaf from 'lucide-react-native/icons/leaf';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Snail from 'lucide-react-native/icons/snail';
import Turtle from 'lucide-react-native/icons/turtle';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Glyph } from '@/components/ui';

/** An icon that lucide lacks, on its grid and in its line. */
const drawn = (outline: string): Glyph =>
  forwardRef(function Drawn({ color, fill, size, style }: LucideProps, _ref) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={style}>
        <Path
          d={outline}
          fill={fill}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  });

export const SPECIES_GLYPHS: Record<SpeciesGroup, Glyph> = {
  bird: Bird,
  mammal: PawPrint,
  fish: Fish,
  amphibian: drawn(
    'M10.5 7.5a3.5 3.5 0 1 0-6.2 2.2C2.9 10.9 2 12.3 2 14c0 3.6 4.5 6 10 6s10-2.4 10-6c0-1.7-.9-3.1-2.3-4.3a3.5 3.5 0 1 0-6.2-2.2zM7 7.5v.01M17 7.5v.01M7 14c3 2.3 7 2.3 10 0',
  ),
  reptile: Turtle,
  insect: Bug,
  plant: Leaf,
  fungus: drawn(
    'M4 13a1.5 1.5 0 0 1-1.5-1.7C3.3 6.5 7.2 3 12 3s8.7 3.5 9.5 8.3A1.5 1.5 0 0 1 20 13zM9.5 13l-.7 5.5A2.2 2.2 0 0 0 11 21h2a2.2 2.2 0 0 0 2.2-2.5l-.7-5.5M9 8.5v.01M14.5 7.5v.01',
  ),
  other: Snail,
};
