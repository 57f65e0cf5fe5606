import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '@/api';
import { spacing } from '@/config';
import { createSearch } from '@/utils/search';

import { Card } from '../Card';
import { DataList } from '../DataList';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { ListItem } from '../ListItem';
import { SearchField } from '../SearchField';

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
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField placeholder={t('common.search')} value={searchText} onChange={setSearchText} />
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  container: { height: 520, flexShrink: 1 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
