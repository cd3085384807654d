import { SetupError } from '../config/setup-error';

const MOST_PROBLEMS_SHOWN = 50;

/** Lists what is wrong with a catalog folder, as "file: field: cause", one problem a line. */
export class CatalogError extends SetupError {
  constructor(readonly problems: string[]) {
    const shown = problems.slice(0, MOST_PROBLEMS_SHOWN);
    const unshown = problems.length - shown.length;
    if (unshown > 0) shown.push(`and ${unshown} more`);
    super(['Nothing was imported:', ...shown].join('\n  '));
  }
}
