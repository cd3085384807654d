import { buildAuthorSite } from './build-authors';
import { buildWeb } from './build-web';
import { bundleServer } from './bundle-server';

await bundleServer('bin');
await buildAuthorSite();
await buildWeb();
