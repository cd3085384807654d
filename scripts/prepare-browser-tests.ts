import { ensureChromium } from './browser';
import { buildAuthorSite } from './build-authors';
import { buildWeb } from './build-web';

ensureChromium();
await buildAuthorSite();
await buildWeb();
