import { subMinutes } from 'date-fns';

import type { SeedContext } from './types';

const UNREAD_AGE_MINUTES = 5;

/** Gives each low-stock notice the time of its sale, and marks all but the newest notices read. */
export async function backdateNotices({ database, shopId }: SeedContext, now: Date): Promise<void> {
  await database.query(
    `UPDATE notices
     SET created_at = (
       SELECT max(stock_changes.created_at)
       FROM stock_changes
       JOIN products ON products.id = product_id
       WHERE product_id = ref_id
         AND balance_packs <= low_stock_threshold
         AND balance_packs - delta_packs > low_stock_threshold
     )
     WHERE shop_id = $1 AND type = 'lowStock'`,
    [shopId],
  );
  await database.query(
    `UPDATE notices
     SET read = true
     WHERE shop_id = $1 AND created_at < $2`,
    [shopId, subMinutes(now, UNREAD_AGE_MINUTES)],
  );
}
