import { parseArgs } from 'node:util';

import { runCommand } from '../backend/runCommand';
import { runScript } from './runScript';

runScript(async () => {
  const { positionals: nameFilters, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', default: '*' } },
  });
  await runCommand('playwright', [
    'test',
    '--config=e2e/screenshots',
    `--project=${values.variant}`,
    `--grep=${nameFilters.join('|')}`,
  ]);
});
