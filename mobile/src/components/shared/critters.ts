import beaver from '@assets/critters/beaver.webp';
import frog from '@assets/critters/frog.webp';
import heron from '@assets/critters/heron.webp';
import otter from '@assets/critters/otter.webp';
import owl from '@assets/critters/owl.webp';
import raccoon from '@assets/critters/raccoon.webp';
import salmon from '@assets/critters/salmon.webp';
import slug from '@assets/critters/slug.webp';
import type { Critter } from '@nature-guide/contract';

export const CRITTER_PORTRAITS: Record<Critter, { name: string; picture: number }> = {
  beaver: { name: 'Beaver', picture: beaver },
  heron: { name: 'Heron', picture: heron },
  otter: { name: 'Otter', picture: otter },
  owl: { name: 'Owl', picture: owl },
  frog: { name: 'Frog', picture: frog },
  raccoon: { name: 'Raccoon', picture: raccoon },
  salmon: { name: 'Salmon', picture: salmon },
  slug: { name: 'Slug', picture: slug },
};
