import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { limits, radii, sizes, typography, useAppTheme } from '@/config';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();

  function renderClearButton(): ReactElement | null {
    if (value === '') {
      return null;
    }
    return (
      <IconButton
        icon="close-circle"
        color="secondaryText"
        label={t('common.clearSearch')}
        onPress={() => onChange('')}
      />
    );
  }

  return (
    <Searchbar
      role="searchbox"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      placeholderTextColor={colors.secondaryText}
      value={value}
      onChangeText={onChange}
      maxLength={limits.searchLength}
      autoCorrect={false}
      autoCapitalize="none"
      keyboardAppearance={dark ? 'dark' : 'light'}
      icon={() => <Icon name="magnify" size={22} color="secondaryText" />}
      right={renderClearButton}
      style={[styles.field, { backgroundColor: colors.card }]}
      inputStyle={[styles.input, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { height: sizes.touchTarget, borderRadius: radii.control },
  input: { ...typography.input, minHeight: sizes.touchTarget },
});
