import { DEV_DATABASE_URL } from '../backend/config';
import { withDatabase } from '../backend/database';
import { findDemoShopId } from '../demo/seed';
import { SIMULATIONS } from '../storefront/simulations';
import { runScript } from './runScript';

runScript(async () => {
  const [action = ''] = process.argv.slice(2);
  const simulate = SIMULATIONS.get(action);
  if (!simulate) {
    throw new Error(`invalid action "${action}": expected ${[...SIMULATIONS.keys()].join(', ')}`);
  }

  await withDatabase(DEV_DATABASE_URL, async (database) => {
    const shopId = await findDemoShopId(database);
    if (!shopId) {
      throw new Error('the dev database has no demo shop: run "npm run db:reset"');
    }
    console.log(await simulate(database, shopId));
  });
});
