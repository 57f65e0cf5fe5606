import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Product } from '@/api';
import { type Formatter, useFormatter, useShop } from '@/store';

import { buildPackSizeName } from './packSizeName';
import {
  createPackSizeSchema,
  createProductSchema,
  type ProductForm,
  type ProductFormInput,
} from './productSchema';

const EMPTY_PACK_INPUT = { packSize: '', priceMinor: '', stockPacks: '' };

function createEmptyInput(defaultLowStock: number): ProductFormInput {
  return {
    ...EMPTY_PACK_INPUT,
    name: '',
    description: '',
    category: 'nuts',
    unit: 'g',
    lowStockThreshold: String(defaultLowStock),
    visible: true,
  };
}

export function convertToInput(product: Product, formatter: Formatter): ProductFormInput {
  return {
    name: product.name,
    description: product.description,
    category: product.category,
    packSize: formatter.formatNumberInput(product.packSize),
    unit: product.unit,
    priceMinor: formatter.formatMoneyInput(product.priceMinor),
    stockPacks: String(product.stockPacks),
    lowStockThreshold: String(product.lowStockThreshold),
    visible: product.visible,
  };
}

/** The form for `product`, or for a new product, which may be another size of `templateProduct`. */
export function useProductForm(product?: Product, templateProduct?: Product): ProductForm {
  const shop = useShop();
  const formatter = useFormatter();
  const schema = useMemo(() => createProductSchema(formatter), [formatter]);

  function getDefaultValues(): ProductFormInput {
    if (templateProduct) {
      return { ...convertToInput(templateProduct, formatter), ...EMPTY_PACK_INPUT };
    }
    return product ? convertToInput(product, formatter) : createEmptyInput(shop.defaultLowStock);
  }

  const form = useForm({ resolver: zodResolver(schema), defaultValues: getDefaultValues() });

  // The name of another pack size follows the size until the vendor edits it.
  const [packSizeText, unit] = useWatch({ control: form.control, name: ['packSize', 'unit'] });
  const isNameEdited = Boolean(form.formState.dirtyFields.name);
  useEffect(() => {
    if (templateProduct && !isNameEdited) {
      const packSize = createPackSizeSchema(formatter).safeParse(packSizeText).data;
      const label = packSize ? formatter.formatPackSize({ packSize, unit }) : '';
      form.resetField('name', { defaultValue: buildPackSizeName(templateProduct.name, label) });
    }
  }, [form, formatter, isNameEdited, packSizeText, templateProduct, unit]);

  return form;
}
