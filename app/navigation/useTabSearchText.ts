import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';

/**
 * A tab's search text. It survives opening a result, and clears when another tab is selected, so
 * that a link into the tab never lands on the results of an old search.
 */
export function useTabSearchText(): [string, (searchText: string) => void] {
  const { key } = useRoute();
  const isTabSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  const [searchText, setSearchText] = useState('');

  if (!isTabSelected && searchText !== '') {
    setSearchText('');
  }
  return [searchText, setSearchText];
}
