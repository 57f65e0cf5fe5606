import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorMessage } from '@/api';
import { Banner } from '@/components';
import { useToast } from '@/store';

interface ArchivedBannerProps {
  productId: string;
  message: string;
  onRestored?: () => void;
}

export function ArchivedBanner({
  productId,
  message,
  onRestored,
}: ArchivedBannerProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateProduct] = api.useUpdateProductMutation();

  async function restoreProduct(): Promise<void> {
    const updateProductRequest = { archived: false, visible: true };
    const { data: product, error } = await updateProduct({ id: productId, updateProductRequest });
    if (product) {
      showToast(t('editor.restored', { name: product.name }));
      onRestored?.();
    } else {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      message={message}
      action={{ label: t('editor.restore'), onPress: restoreProduct }}
    />
  );
}
