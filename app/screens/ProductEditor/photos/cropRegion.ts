import { clamp } from 'react-native-reanimated';
import type { CropContextResult } from 'react-native-zoom-toolkit';

import type { CropRegion, LocalPhoto } from '@/services';

/**
 * Converts the crop view's rectangle to a square of whole pixels inside the photo. The rectangle
 * is fractional, and passes the photo's edge while a pinch springs back.
 */
export function getCropRegion(
  rectangle: CropContextResult['crop'],
  { width, height }: Pick<LocalPhoto, 'width' | 'height'>,
): CropRegion {
  const size = clamp(Math.max(rectangle.width, rectangle.height), 1, Math.min(width, height));
  return {
    x: clamp(Math.round(rectangle.originX), 0, width - size),
    y: clamp(Math.round(rectangle.originY), 0, height - size),
    size,
  };
}
