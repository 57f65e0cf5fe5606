import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import {
  Badge,
  Banner,
  Card,
  FieldError,
  ListItem,
  ProductImage,
  Row,
  Stepper,
  Text,
} from '@/components';
import { sizes, spacing, typography, useAppTheme } from '@/config';
import { useFormatter } from '@/store';
import { joinCaption } from '@/utils/text';

import type { OrderForm } from './orderForm';
import type { CartLine } from './useCart';

interface CartLineCardProps {
  form: OrderForm;
  index: number;
  line: CartLine;
  onRemove: () => void;
}

export function CartLineCard({ form, index, line, onRemove }: CartLineCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMoney, formatPackSize } = useFormatter();
  const { field, fieldState } = useController({
    control: form.control,
    name: `items.${index}.qty`,
  });
  const { ref, value, onChange } = field;
  const { product, qty, lineMinor } = line;
  const { name, stockPacks } = product;

  function stepQuantity(step: number): void {
    if (qty + step > 0) {
      onChange(String(qty + step));
    } else {
      onRemove();
    }
  }

  if (!line.isAvailable) {
    return (
      <Banner
        title={name}
        message={t('newOrder.unavailable')}
        action={{ label: t('common.remove'), onPress: onRemove }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <ListItem
        leading={<ProductImage url={product.thumbnailUrl} size={sizes.touchTarget} />}
        title={name}
        caption={joinCaption(formatPackSize(product), formatMoney(product.priceMinor))}
        captionAccessory={
          qty > stockPacks && (
            <Badge tone="warning" label={t('stock.available', { count: stockPacks })} />
          )
        }
      />
      <Row gap="xs" style={styles.quantityRow}>
        <Stepper
          decreaseLabel={t('newOrder.decrease', { name })}
          increaseLabel={t('newOrder.increase', { name })}
          buttonColor="background"
          onStep={stepQuantity}
        >
          <TextInput
            ref={ref}
            aria-label={t('newOrder.quantity', { name })}
            value={value}
            onChangeText={onChange}
            selectionColor={colors.primary}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            style={[styles.quantity, { color: colors.text }]}
          />
        </Stepper>
        <Text variant="bodyBold" style={styles.lineTotal}>
          {formatMoney(lineMinor)}
        </Text>
      </Row>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </Card>
  );
}

const { fontFamily, fontSize } = typography.button;

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  quantityRow: { flexWrap: 'wrap' },
  lineTotal: { marginLeft: 'auto' },
  quantity: {
    fontFamily,
    fontSize,
    width: 52,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
  },
});
