import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { radii, sizes, spacing, typography, useAppTheme } from '@/config';

import { Field, type FieldProps } from '../Field';
import { Icon } from '../Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, keyof FieldProps | 'ref'> {
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  /** Fixed text after the value, such as a unit. */
  suffix?: string;
  isPassword?: boolean;
  isLarge?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  isPassword,
  isLarge,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const { fontFamily, fontSize } = isLarge ? typography.amount : typography.input;
  const height = isLarge ? sizes.button : sizes.field;

  const revealButton = (
    <TextInput.Icon
      icon={() => (
        <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="secondaryText" />
      )}
      accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      forceTextInputFocus={false}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  const prefixAffix = prefix && (
    <TextInput.Affix text={prefix} textStyle={{ fontFamily, color: colors.text }} />
  );
  const suffixAffix = suffix && <TextInput.Affix text={suffix} />;

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={ref}
        mode="outlined"
        accessibilityLabel={label}
        error={Boolean(error)}
        secureTextEntry={isPassword && !isRevealed}
        autoCapitalize={isPassword ? 'none' : undefined}
        autoCorrect={isPassword ? false : undefined}
        left={prefixAffix}
        right={isPassword ? revealButton : suffixAffix}
        keyboardAppearance={dark ? 'dark' : 'light'}
        outlineColor={colors.card}
        outlineStyle={styles.outline}
        placeholderTextColor={colors.secondaryText}
        dense={inputProps.multiline}
        style={[{ fontSize, backgroundColor: colors.card }, !inputProps.multiline && { height }]}
        contentStyle={[{ fontFamily }, inputProps.multiline && styles.multilineContent]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control, borderWidth: 1 },
  multilineContent: { minHeight: 72, paddingTop: spacing.md, paddingBottom: spacing.md },
});
