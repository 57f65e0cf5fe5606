import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { api, type Customer } from '@/api';
import { Avatar, Card, DataList, EmptyState, ListItem, SearchSheetBody } from '@/components';
import { SEARCH_DELAY_MS } from '@/config';
import { joinCaption } from '@/utils/text';

export function CustomerPicker({ onPick }: { onPick: (customer: Customer) => void }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const query = api.useListCustomersQuery({ search });
  // The previous results stay while the next load, but not in place of an error.
  const customers = (query.error ? query.currentData : query.data)?.items;

  return (
    <SearchSheetBody
      placeholder={t('newOrder.searchCustomers')}
      searchText={searchText}
      onSearch={setSearchText}
    >
      <DataList
        items={customers?.map((customer) => ({ ...customer, id: customer.phone + customer.name }))}
        query={query}
        renderItem={(customer) => (
          <Card onPress={() => onPick(customer)}>
            <ListItem
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              caption={joinCaption(customer.phone, customer.deliveryAddress)}
              lineCount={1}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            illustration="account-search-outline"
            title={t('newOrder.noCustomers')}
            message={t('newOrder.noCustomersHint')}
          />
        }
      />
    </SearchSheetBody>
  );
}
