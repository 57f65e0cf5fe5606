import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { sizes, spacing, typography, useAppTheme } from '@/config';
import { useFormatter } from '@/store';

import { FieldError } from '../Field';
import { Column } from '../Layout';
import { Stepper } from '../Stepper';
import { Caption } from '../Text';

interface PackCountFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export function PackCountField({
  label,
  value,
  error,
  onChange,
}: PackCountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { parseNumber } = useFormatter();

  function stepValue(step: number): void {
    const result = parseNumber(value, 0);
    const packCount = 'error' in result ? 0 : result.scaledValue;
    onChange(String(Math.max(packCount + step, 0)));
  }

  return (
    <Column gap="xs" style={styles.field}>
      <Stepper
        decreaseLabel={t('stock.decrease')}
        increaseLabel={t('stock.increase')}
        onStep={stepValue}
      >
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          placeholder="0"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          style={[styles.input, { color: colors.text }]}
        />
      </Stepper>
      <Caption aria-hidden align="center">
        {label}
      </Caption>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const { fontFamily, fontSize } = typography.largeAmount;

const styles = StyleSheet.create({
  field: { paddingTop: spacing.sm },
  input: {
    fontFamily,
    fontSize,
    width: 150,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
  },
});
