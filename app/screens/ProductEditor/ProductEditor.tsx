import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/api';
import {
  BackHeader,
  Button,
  useSubmitHandler,
  FormError,
  ScrollScreen,
  useDiscardGuard,
} from '@/components';
import { useFormatter, useToast } from '@/store';

import { ProductFields } from './ProductFields';
import { createProductSchema, type ProductFormInput } from './productSchema';
import { useSaveProduct } from './useSaveProduct';

interface ProductEditorProps {
  /** Absent for a new product. */
  product?: Product;
  defaultValues: ProductFormInput;
}

export function ProductEditor({ product, defaultValues }: ProductEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const formatter = useFormatter();

  const schema = useMemo(() => createProductSchema(formatter), [formatter]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const saveProduct = useSaveProduct(form, product);
  const { discardSheet, allowRemoval } = useDiscardGuard(isDirty);

  const submitForm = useSubmitHandler(form, async (values) => {
    await saveProduct(values);
    showToast(t('editor.saved', { name: values.name }));
    allowRemoval();
    navigation.goBack();
  });

  return (
    <>
      <ScrollScreen
        gap="md"
        header={<BackHeader title={t(product ? 'editor.editTitle' : 'editor.newTitle')} />}
        footer={
          <>
            <FormError form={form} />
            <Button label={t('editor.save')} isLoading={isSubmitting} onPress={submitForm} />
          </>
        }
      >
        <ProductFields form={form} />
      </ScrollScreen>
      {discardSheet}
    </>
  );
}
