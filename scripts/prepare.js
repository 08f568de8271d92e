// npm runs this before it packs the project, also for an install from git, and after a plain install here.
import { realpathSync } from 'node:fs';
import { installWhatIsMissing } from './lib/install.js';
import { fail, ROOT } from './lib/run.js';

const { env } = process;
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
const isPacking = ['pack', 'publish'].includes(env.npm_command);
const isForThisFolder = !isGlobal && realpathSync(env.npm_config_local_prefix ?? ROOT) === realpathSync(ROOT);

// npm would link the command to its temporary clone, delete that, and report success.
if (isGlobal && env._PACOTE_NO_PREPARE_ && env.npm_config_install_links !== 'true')
  fail('A global install from git needs one more flag: npm install --global --install-links <git URL>');

if (isPacking || !isForThisFolder) {
  // These were meant for the package, not for the install of its build tools.
  for (const flag of ['global', 'location', 'install_links', 'dry_run', 'allow_scripts'])
    delete env[`npm_config_${flag}`];
  await installWhatIsMissing();
  await import('./build.js');
}
