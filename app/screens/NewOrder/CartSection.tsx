import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Column, Field, IconTile, ListItem, Sheet } from '@/components';

import { CartLineCard } from './CartLineCard';
import type { OrderForm } from './orderForm';
import { ProductPicker } from './ProductPicker';
import type { Cart } from './useCart';

export function CartSection({ form, cart }: { form: OrderForm; cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const itemsError = useFormState({ control: form.control }).errors.items;
  const isEmpty = cart.lines.length === 0;

  return (
    <Column gap="sm">
      {cart.lines.map((line, index) => (
        <CartLineCard
          key={line.product.id}
          form={form}
          index={index}
          line={line}
          onRemove={() => cart.toggleProduct(line.product)}
        />
      ))}
      <Field error={itemsError?.message ?? itemsError?.root?.message}>
        <Card onPress={() => setIsPicking(true)}>
          <ListItem
            leading={<IconTile icon="basket-plus-outline" />}
            title={t(isEmpty ? 'newOrder.addProducts' : 'newOrder.addMore')}
            hasChevron
          />
        </Card>
      </Field>
      <Sheet
        title={t('newOrder.addProducts')}
        caption={t('newOrder.pickedCount', { count: cart.lines.length })}
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
      >
        <ProductPicker cart={cart} onDone={() => setIsPicking(false)} />
      </Sheet>
    </Column>
  );
}
