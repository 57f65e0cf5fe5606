import { withDatabase } from '../../dev/backend/database';
import { seedDemoShop } from '../../dev/demo/seed';
import { getStackVariable } from '../support/environment';

export default function seedStack(): Promise<void> {
  return withDatabase(getStackVariable('E2E_DATABASE_URL'), (database) =>
    seedDemoShop(getStackVariable('SERVER_URL'), database),
  );
}
