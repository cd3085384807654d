import { buildWeb } from './build-web';
import { bundleServer } from './bundle-server';

await bundleServer('bin');
await buildWeb();
