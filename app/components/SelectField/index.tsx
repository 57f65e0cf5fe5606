import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { QueryState } from '@/api';
import { radii, sizes, spacing, useAppTheme } from '@/config';

import { Field, type FieldProps } from '../Field';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OptionList, type SelectOption } from './OptionList';

export type { SelectOption };

interface SelectFieldProps extends FieldProps {
  label: string;
  selectedId: string;
  selectedLabel: string;
  options: SelectOption[] | undefined;
  optionsQuery: QueryState;
  onChange: (id: string) => void;
  isLocked?: boolean;
}

/** A field whose value is picked from a searchable list in a sheet. */
export function SelectField({
  selectedId,
  selectedLabel,
  options,
  optionsQuery,
  onChange,
  isLocked,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  // A locked value must stay readable, which Touchable's disabled state is not.
  const Control = isLocked ? Pressable : Touchable;

  function selectOption(id: string): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <Field {...fieldProps}>
        <Control
          aria-label={`${fieldProps.label}, ${selectedLabel}`}
          role="button"
          disabled={isLocked}
          onPress={() => setIsOpen(true)}
          style={[styles.control, { backgroundColor: colors.card }]}
        >
          <Text variant="input" numberOfLines={1} style={styles.value}>
            {selectedLabel}
          </Text>
          <Icon name={isLocked ? 'lock-outline' : 'chevron-down'} color="secondaryText" />
        </Control>
      </Field>
      <Sheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <OptionList
          options={options}
          query={optionsQuery}
          selectedId={selectedId}
          onSelect={selectOption}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.control,
  },
  value: { flex: 1 },
});
