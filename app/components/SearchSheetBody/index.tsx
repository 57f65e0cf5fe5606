import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config';

import { SearchField } from '../SearchField';

interface SearchSheetBodyProps {
  placeholder: string;
  searchText: string;
  onSearch: (searchText: string) => void;
  footer?: ReactNode;
  /** The list of results. */
  children: ReactNode;
}

export function SearchSheetBody({
  placeholder,
  searchText,
  onSearch,
  footer,
  children,
}: SearchSheetBodyProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <SearchField placeholder={placeholder} value={searchText} onChange={onSearch} />
      </View>
      {children}
      {footer ? <View style={styles.bar}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  container: { height: 560, flexShrink: 1, gap: spacing.sm },
  bar: { paddingHorizontal: spacing.lg },
});
