import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { PhotoViewer } from './PhotoViewer';
import type { ProductPhotos } from './useProductPhotos';

interface PhotoActionsProps {
  photos: ProductPhotos;
  index: number;
  isVisible: boolean;
  onClose: () => void;
}

export function PhotoActions({
  photos,
  index,
  ...sheetProps
}: PhotoActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const [isViewing, setIsViewing] = useState(false);
  const { items, movePhoto, removePhoto } = photos;
  const photo = items[index];

  if (!photo) {
    return null;
  }

  const actions: (SheetAction | false)[] = [
    { icon: 'arrow-expand', label: t('photos.actions.view'), onPress: () => setIsViewing(true) },
    index > 0 && {
      icon: 'star-outline',
      label: t('photos.actions.makeCover'),
      onPress: () => movePhoto(photo, 0),
    },
    index > 0 && {
      icon: 'arrow-left',
      label: t('photos.actions.moveLeft'),
      onPress: () => movePhoto(photo, index - 1),
    },
    index < items.length - 1 && {
      icon: 'arrow-right',
      label: t('photos.actions.moveRight'),
      onPress: () => movePhoto(photo, index + 1),
    },
    {
      icon: 'trash-can-outline',
      label: t('photos.actions.remove'),
      isDestructive: true,
      onPress: () => removePhoto(photo),
    },
  ];

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('photos.label', { position: index + 1, total: items.length })}
        caption={t('photos.coverHint')}
        actions={actions.filter((action) => action !== false)}
      />
      {isViewing && (
        <PhotoViewer photos={items} initialIndex={index} onClose={() => setIsViewing(false)} />
      )}
    </>
  );
}
