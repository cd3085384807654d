// npm runs `prepare` when it installs this package from git, which needs a build, and also after
// every install in a checkout, which does not.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isGitClone = '_PACOTE_NO_PREPARE_' in env;

if (isGlobal && isGitClone && env.npm_config_install_links !== 'true') {
  // npm would report success, and leave only a link to a clone that it has deleted.
  console.error(
    'npm cannot install this package globally from git. Leave out --global, or run "npm pack" in a clone and install that file.',
  );
  process.exitCode = 1;
} else if (isGlobal || realpathSync(env.npm_config_local_prefix ?? '.') !== realpathSync('.')) {
  execSync('npm run build --global=false', { stdio: 'inherit' });
}
