import { withDatabase } from '../../dev/backend/database';
import { seedDemoShop } from '../../dev/demo/seed';
import { seedStressShop } from '../../dev/demo/stressShop';
import { getStackVariable } from '../support/environment';

export default async function seedShops(): Promise<void> {
  await Promise.all(
    [seedDemoShop, seedStressShop].map((seedShop) =>
      withDatabase(getStackVariable('E2E_DATABASE_URL'), (database) =>
        seedShop(getStackVariable('SERVER_URL'), database),
      ),
    ),
  );
}
