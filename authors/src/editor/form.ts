import type { Proposal } from '@nature-guide/contract';
import type { Draft } from '../lib/draft';
import type { Problems } from '../lib/problems';

/** What each part of the form is given. */
export interface Form {
  draft: Draft;
  change: (edit: (draft: Draft) => Partial<Draft>) => void;
  problems: Problems;
  links: Proposal['photoLinks'];
}
