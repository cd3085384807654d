import { ensureChromium } from './browser';
import { buildWeb } from './build-web';

ensureChromium();
await buildWeb();
