import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, getErrorResponse, type Product } from '@/api';
import { useFormatter, useToast } from '@/store';

import { Button } from '../Button';
import { Card } from '../Card';
import { FormError, FormField, useSubmitHandler } from '../Form';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { SheetBody } from '../Sheet';
import { Caption, Text } from '../Text';
import {
  ADJUSTMENT_REASONS,
  type AdjustmentInput,
  createAdjustmentSchema,
  getAdjustedStock,
} from './adjustment';
import { PackCountField } from './PackCountField';

const DEFAULT_VALUES: AdjustmentInput = { reason: 'restock', packs: '', note: '' };

interface AdjustStockFormProps {
  product: Product;
  onSaved: () => void;
}

export function AdjustStockForm({ product, onSaved }: AdjustStockFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useToast();
  const [createStockChange] = api.useCreateStockChangeMutation();
  const [idempotencyKey, setIdempotencyKey] = useState(() => nanoid());

  const schema = createAdjustmentSchema(formatter, product.stockPacks);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: DEFAULT_VALUES,
  });
  const reason = useController({ control: form.control, name: 'reason' }).field;
  const packs = useController({ control: form.control, name: 'packs' });
  const adjustment = schema.safeParse({
    reason: reason.value,
    packs: packs.field.value,
    note: '',
  }).data;

  const submitForm = useSubmitHandler(form, async (values) => {
    const createStockChangeRequest = { ...values, idempotencyKey };
    try {
      const { name, stockPacks } = await createStockChange({
        id: product.id,
        createStockChangeRequest,
      }).unwrap();
      showToast(t('stock.saved', { name, count: stockPacks }));
      onSaved();
    } catch (error) {
      // An attempt whose response was lost used up the key, so saving again is a new change.
      if (getErrorResponse(error)?.body.code === 'alreadySaved') {
        setIdempotencyKey(nanoid());
      }
      throw error;
    }
  });

  return (
    <SheetBody
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('common.save')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <SegmentedControl
        options={ADJUSTMENT_REASONS.map((value) => ({ value, label: t(`stockReason.${value}`) }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <PackCountField
        label={t(`stock.packsLabel.${reason.value}`)}
        value={packs.field.value}
        error={packs.fieldState.error?.message}
        onChange={packs.field.onChange}
      />
      <FormField form={form} name="note" label={t('stock.note')} />
      <Card>
        <Row accessible gap="sm">
          <Column fill>
            <Caption>{t('stock.preview')}</Caption>
          </Column>
          <Caption>{formatter.formatNumber(product.stockPacks)}</Caption>
          <Icon name="arrow-right" size={18} />
          <Text variant="bodyBold">
            {adjustment
              ? formatter.formatPackCount(getAdjustedStock(product.stockPacks, adjustment))
              : t('common.noValue')}
          </Text>
        </Row>
      </Card>
    </SheetBody>
  );
}
