import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/api';
import {
  BackHeader,
  Button,
  FormError,
  ScrollScreen,
  useDiscardGuard,
  useSubmitHandler,
} from '@/components';
import { useToast } from '@/store';

import { ArchivedBanner } from './ArchivedBanner';
import { DeleteProductButton } from './DeleteProductButton';
import { PhotoStrip, useProductPhotos } from './photos';
import { ProductFields } from './ProductFields';
import { ProductMenu } from './ProductMenu';
import { useProductForm } from './useProductForm';
import { useSaveProduct } from './useSaveProduct';

interface ProductEditorProps {
  /** Absent for a new product. */
  product?: Product;
  templateProduct?: Product;
}

export function ProductEditor({ product, templateProduct }: ProductEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();

  const form = useProductForm(product, templateProduct);
  const { isDirty, isSubmitting } = form.formState;
  const photos = useProductPhotos(product);
  const { saveProduct, archivedDuplicateId } = useSaveProduct(form, product);
  const { discardSheet, allowRemoval } = useDiscardGuard(isDirty || photos.hasChanges);

  function closeEditor(): void {
    allowRemoval();
    navigation.goBack();
  }

  const submitForm = useSubmitHandler(form, async (values) => {
    await photos.savePhotos(await saveProduct(values));
    showToast(t('editor.saved', { name: values.name }));
    closeEditor();
  });

  return (
    <>
      <ScrollScreen
        gap="md"
        header={
          <BackHeader
            title={t(product ? 'editor.editTitle' : 'editor.newTitle')}
            action={product && <DeleteProductButton product={product} onDeleted={closeEditor} />}
          />
        }
        toolbar={
          <>
            {product?.archived && (
              <ArchivedBanner productId={product.id} message={t('editor.archivedNotice')} />
            )}
            {archivedDuplicateId ? (
              <ArchivedBanner
                productId={archivedDuplicateId}
                message={t('editor.archivedDuplicate')}
                onRestored={closeEditor}
              />
            ) : null}
          </>
        }
        footer={
          <>
            <FormError form={form} />
            <Button label={t('editor.save')} isLoading={isSubmitting} onPress={submitForm} />
          </>
        }
      >
        <PhotoStrip photos={photos} onRetry={submitForm} />
        <ProductFields form={form} product={product} />
        {product && <ProductMenu product={product} />}
      </ScrollScreen>
      {discardSheet}
    </>
  );
}
