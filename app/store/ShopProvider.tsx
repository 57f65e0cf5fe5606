import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';

import type { Shop } from '@/api';
import { useServices } from '@/services';
import { createDateFormatter, type DateFormatter } from '@/utils/dates';
import { createMoneyFormatter, type MoneyFormatter } from '@/utils/money';
import { createNumberFormatter, type NumberFormatter } from '@/utils/numbers';

export type Formatter = DateFormatter & MoneyFormatter & NumberFormatter;

interface ShopContextValue {
  shop: Shop;
  formatter: Formatter;
}

const ShopContext = createContext<ShopContextValue | null>(null);

interface ShopProviderProps {
  shop: Shop;
  children: ReactNode;
}

export function ShopProvider({ shop, children }: ShopProviderProps): ReactElement {
  const { languageTag } = useServices().locale;
  const value = useMemo(() => {
    const { currency, currencyExponent, timeZone } = shop;
    const formatter = {
      ...createDateFormatter(languageTag, timeZone),
      ...createMoneyFormatter({ languageTag, currency, currencyExponent }),
      ...createNumberFormatter(languageTag),
    };
    return { shop, formatter };
  }, [languageTag, shop]);

  return <ShopContext value={value}>{children}</ShopContext>;
}

function useShopContext(): ShopContextValue {
  const value = useContext(ShopContext);
  if (!value) {
    throw new Error('useShop and useFormatter require a ShopProvider ancestor');
  }
  return value;
}

export function useShop(): Shop {
  return useShopContext().shop;
}

/** Formats and parses in the shop's currency and time zone, with the phone's conventions. */
export function useFormatter(): Formatter {
  return useShopContext().formatter;
}
