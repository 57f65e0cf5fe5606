import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorMessage, type Product } from '@/api';
import { ConfirmSheet, IconButton } from '@/components';
import { useToast } from '@/store';

interface DeleteProductButtonProps {
  product: Product;
  /** Not called when the server archives the product instead: the editor stays to say why. */
  onDeleted: () => void;
}

export function DeleteProductButton({
  product,
  onDeleted,
}: DeleteProductButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const [deleteProduct, { isLoading, error, reset }] = api.useDeleteProductMutation();

  async function confirmDeletion(): Promise<void> {
    const { data: deletion } = await deleteProduct({ id: product.id });
    if (!deletion) {
      return;
    }
    setIsAsking(false);
    showToast(t(deletion.archived ? 'editor.archived' : 'editor.deleted', { name: product.name }));
    if (!deletion.archived) {
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('editor.delete')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        isVisible={isAsking}
        title={t('editor.deleteTitle')}
        message={t('editor.deleteMessage', { name: product.name })}
        confirmAction={{
          label: t('editor.deleteConfirm'),
          variant: 'destructive',
          isLoading,
          onPress: confirmDeletion,
        }}
        cancelLabel={t('editor.deleteCancel')}
        error={error && getErrorMessage(error)}
        onClose={() => setIsAsking(false)}
        onHidden={reset}
      />
    </>
  );
}
