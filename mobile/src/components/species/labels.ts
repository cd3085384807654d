import type { SpeciesGroup } from '@nature-guide/contract';

export const GROUP_LABELS: Record<SpeciesGroup, string> = {
  bird: 'Birds',
  mammal: 'Mammals',
  fish: 'Fish',
  amphibian: 'Amphibians',
  reptile: 'Reptiles',
  insect: 'Insects',
  plant: 'Plants',
  fungus: 'Fungi and lichens',
  other: 'Other life',
};
