import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { radii, sizes, spacing, typography, useAppTheme } from '@/config';

import { Field, type FieldProps } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';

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
  const [prefixWidth, setPrefixWidth] = useState(0);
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
  const prefixPadding = prefix ? { paddingLeft: spacing.lg + prefixWidth + spacing.xs } : null;
  const suffixAffix = suffix && <TextInput.Affix text={suffix} />;

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <TextInput
          ref={ref}
          mode="outlined"
          accessibilityLabel={label}
          error={Boolean(error)}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          right={isPassword ? revealButton : suffixAffix}
          keyboardAppearance={dark ? 'dark' : 'light'}
          outlineColor={colors.card}
          outlineStyle={styles.outline}
          placeholderTextColor={colors.secondaryText}
          dense={inputProps.multiline}
          style={[{ fontSize, backgroundColor: colors.card }, !inputProps.multiline && { height }]}
          contentStyle={[
            { fontFamily },
            prefixPadding,
            inputProps.multiline && styles.multilineContent,
          ]}
          {...inputProps}
        />
        {/* Paper's own affix is hidden while the field is empty. */}
        {prefix ? (
          <View
            style={styles.prefix}
            onLayout={(event) => setPrefixWidth(event.nativeEvent.layout.width)}
          >
            <Text variant={isLarge ? 'amount' : 'input'}>{prefix}</Text>
          </View>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  outline: { borderRadius: radii.control, borderWidth: 1 },
  multilineContent: { minHeight: 72, paddingTop: spacing.md, paddingBottom: spacing.md },
});
