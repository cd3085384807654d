// npm runs `prepare` when it installs this package from git, which needs a build, and also after
// every install in a checkout, which does not.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_config_local_prefix: project = '.', npm_config_global: isGlobal } = process.env;

if (isGlobal === 'true' || realpathSync(project) !== realpathSync('.')) {
  execSync('npm run build --global=false', { stdio: 'inherit' });
}
