import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api';
import { createSearch } from '@/utils/search';

import { Card } from '../Card';
import { DataList } from '../DataList';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { ListItem } from '../ListItem';
import { SearchSheetBody } from '../SearchSheetBody';

export interface SelectOption {
  id: string;
  title: string;
  caption: string;
}

interface OptionListProps {
  options: SelectOption[] | undefined;
  query: QueryState;
  selectedId: string;
  onSelect: (id: string) => void;
}

export function OptionList({
  options,
  query,
  selectedId,
  onSelect,
}: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchOptions = useMemo(
    () => options && createSearch(options, (option) => `${option.title} ${option.caption}`),
    [options],
  );

  return (
    <SearchSheetBody
      placeholder={t('common.search')}
      searchText={searchText}
      onSearch={setSearchText}
    >
      <DataList
        items={searchOptions?.(searchText)}
        query={query}
        renderItem={({ id, title, caption }) => (
          <Card onPress={() => onSelect(id)}>
            <ListItem
              title={title}
              caption={caption}
              trailing={id === selectedId && <Icon name="check-circle" color="primary" />}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            illustration="magnify"
            title={t('common.noResults')}
            message={t('common.noResultsHint')}
          />
        }
      />
    </SearchSheetBody>
  );
}
