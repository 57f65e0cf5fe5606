import { type ReactElement, useState } from 'react';
import { Image } from 'react-native';

import type { Order } from '@/api';
import { radii, useAppTheme } from '@/config';
import { useServices } from '@/services';

import { IconTile } from '../IconTile';

interface ProductImageProps {
  /** Relative to the server's address. */
  url?: string | null;
  size?: number;
}

export function ProductImage({ url, size = 48 }: ProductImageProps): ReactElement {
  const { colors } = useAppTheme();
  const { serverUrl } = useServices();
  const [failedUrl, setFailedUrl] = useState<string>();

  if (!url || url === failedUrl) {
    return <IconTile icon="peanut-outline" size={size} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: serverUrl + url }}
      onError={() => setFailedUrl(url)}
      style={{
        width: size,
        height: size,
        borderRadius: radii.image,
        backgroundColor: colors.border,
      }}
    />
  );
}

/** The first photo among an order's products. */
export function OrderImage({
  order,
  size,
}: {
  order: Order | undefined;
  size: number;
}): ReactElement {
  return (
    <ProductImage url={order?.items.find((item) => item.thumbnailUrl)?.thumbnailUrl} size={size} />
  );
}
