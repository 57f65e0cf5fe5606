import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PACK_UNITS, type Product, PRODUCT_CATEGORIES } from '@/api';
import {
  Banner,
  Card,
  ChipGroup,
  Column,
  Field,
  FormField,
  Row,
  SegmentedControl,
  SwitchRow,
} from '@/components';

import { PriceField } from './PriceField';
import type { ProductForm } from './productSchema';

interface ProductFieldsProps {
  form: ProductForm;
  product: Product | undefined;
}

export function ProductFields({ form, product }: ProductFieldsProps): ReactElement {
  const { t } = useTranslation();
  const stockDaysLeft = product?.stockPacks ? product.stockDaysLeft : null;
  const { control } = form;
  const category = useController({ control, name: 'category' }).field;
  const unit = useController({ control, name: 'unit' }).field;
  const visible = useController({ control, name: 'visible' }).field;

  return (
    <>
      <FormField
        form={form}
        name="name"
        nextName="description"
        label={t('editor.name')}
        autoCapitalize="words"
      />
      <FormField form={form} name="description" label={t('editor.description')} multiline />
      <Field label={t('editor.category')}>
        <ChipGroup
          options={PRODUCT_CATEGORIES.map((value) => ({
            value,
            label: t(`productCategory.${value}`),
          }))}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <FormField
            form={form}
            name="packSize"
            nextName="priceMinor"
            label={t('editor.packSize')}
            inputMode="decimal"
          />
        </Column>
        <Column fill>
          <Field label={t('editor.unit')}>
            <SegmentedControl
              options={PACK_UNITS.map((value) => ({ value, label: t(`packUnit.${value}`) }))}
              value={unit.value}
              onChange={unit.onChange}
            />
          </Field>
        </Column>
      </Row>
      <PriceField form={form} />
      <Row gap="sm" align="flex-start">
        <Column fill>
          <FormField
            form={form}
            name="stockPacks"
            nextName="lowStockThreshold"
            label={t('editor.stock')}
            inputMode="numeric"
          />
        </Column>
        <Column fill>
          <FormField
            form={form}
            name="lowStockThreshold"
            label={t('editor.lowStockThreshold')}
            inputMode="numeric"
          />
        </Column>
      </Row>
      {stockDaysLeft !== null && (
        <Banner
          tone="warning"
          icon="timer-sand"
          message={t('stock.forecast', { count: stockDaysLeft })}
        />
      )}
      {!product?.archived && (
        <Card>
          <SwitchRow
            label={t('editor.visible')}
            caption={t(visible.value ? 'editor.visibleHint' : 'editor.hiddenHint')}
            value={visible.value}
            onChange={visible.onChange}
          />
        </Card>
      )}
    </>
  );
}
