import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { type PhotoSource, type PickPhotoResult, useServices } from '@/services';

import { ActionSheet } from './ActionSheet';
import { CropView } from './CropView';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-multiple-outline' },
] as const;

interface PhotoPickerProps {
  isVisible: boolean;
  onClose: () => void;
  /** Receives the URI of the cropped photo. */
  onPick: (uri: string) => void;
}

/** Leads from the choice of a source through the system's picker to the crop view. */
export function PhotoPicker({ onPick, ...sheetProps }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation();
  const { links, photos } = useServices();
  const [result, setResult] = useState<PickPhotoResult & { source: PhotoSource }>();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setResult({ ...(await photos.pickPhoto(source)), source });
  }

  function clearResult(): void {
    setResult(undefined);
  }

  function acceptPhoto(uri: string): void {
    onPick(uri);
    clearResult();
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('photos.sourceTitle')}
        caption={t('photos.sourceCaption')}
        actions={SOURCES.map(({ source, icon }) => ({
          icon,
          label: t(`photos.sources.${source}`),
          onPress: () => void pickPhoto(source),
        }))}
      />
      {result?.status === 'picked' && (
        <CropView photo={result.photo} onCrop={acceptPhoto} onClose={clearResult} />
      )}
      {result?.status === 'denied' && (
        <Banner
          tone="warning"
          icon="lock-outline"
          message={t(`photos.denied.${result.source}`)}
          action={{ label: t('common.openSettings'), onPress: links.openSettings }}
        />
      )}
      {result?.status === 'unavailable' && (
        <Banner message={t(`photos.unavailable.${result.source}`)} onDismiss={clearResult} />
      )}
    </>
  );
}
