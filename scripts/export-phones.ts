import { join } from 'node:path';
import { buildWeb } from './build-web';
import { EXPO_ENVIRONMENT, ROOT, run } from './run';
import { checkSizes, DOWNLOADS } from './sizes';

// Hermes's compiler has no build for Linux on Arm. The export still finds imports that only the web accepts.
const hasHermes = process.platform !== 'linux' || process.arch !== 'arm64';
const bytecode = hasHermes ? '' : '--no-bytecode';

await buildWeb();
run(`expo export -p android -p ios --source-maps --output-dir dist/phones ${bytecode}`, {
  cwd: join(ROOT, 'mobile'),
  // These bundles are only checked and measured, so any address will do.
  env: { ...EXPO_ENVIRONMENT, API_URL: process.env.API_URL || 'https://nature.example.org' },
});

const { android, assets, web } = DOWNLOADS;
checkSizes(hasHermes ? [android, assets, web] : [assets, web]);
