import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ORDER_STATUSES } from '@/api';
import {
  Button,
  ChipGroup,
  LargeHeader,
  OrderSearchResults,
  Screen,
  SearchField,
} from '@/components';
import type { TabScreenProps } from '@/navigation/types';
import { useTabSearchText } from '@/navigation/useTabSearchText';
import { selectOrderCounts, useAppSelector, useFormatter } from '@/store';

import { AttentionBanner } from './AttentionBanner';
import { StatusList } from './StatusList';

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const counts = useAppSelector(selectOrderCounts, shallowEqual);
  const [searchText, setSearchText] = useTabSearchText();
  const search = searchText.trim();
  const { status } = route.params;

  const statusOptions = ORDER_STATUSES.map((value) => ({
    value,
    label: t(`orderStatus.${value}`),
    count: counts && formatNumber(counts[value]),
  }));

  return (
    <Screen
      header={
        <LargeHeader
          title={t('tabs.Orders')}
          caption={counts && t('orders.waitingCount', { count: counts.Pending })}
          action={
            <Button
              shape="pill"
              icon="plus"
              label={t('orders.new')}
              onPress={() => navigation.navigate('NewOrder')}
            />
          }
        />
      }
      toolbar={
        <>
          <AttentionBanner />
          <SearchField
            placeholder={t('orders.search')}
            value={searchText}
            onChange={setSearchText}
          />
          {!search && (
            <ChipGroup
              options={statusOptions}
              value={status}
              onChange={(value) => navigation.setParams({ status: value })}
            />
          )}
        </>
      }
    >
      {search ? (
        <OrderSearchResults search={search} />
      ) : (
        <StatusList key={status} status={status} />
      )}
    </Screen>
  );
}
