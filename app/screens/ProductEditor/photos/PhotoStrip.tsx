import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Column } from '@/components';
import { spacing } from '@/config';

import { PhotoActions } from './PhotoActions';
import { PhotoPicker } from './PhotoPicker';
import { AddPhotoTile, MAX_PHOTO_COUNT, PhotoTile } from './PhotoTile';
import type { ProductPhotos } from './useProductPhotos';

interface PhotoStripProps {
  photos: ProductPhotos;
  onRetry: () => void;
}

export function PhotoStrip({ photos, onRetry }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'source' | 'actions'>();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { items, saveStatus } = photos;
  const unsentCount = items.filter((photo) => !photo.imageUrl).length;

  function openActions(index: number): void {
    setSelectedIndex(index);
    setOpenSheet('actions');
  }

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <Column gap="sm">
      <View style={styles.tiles}>
        {items.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={t('photos.label', { position: index + 1, total: items.length })}
            isCover={index === 0}
            saveStatus={saveStatus}
            onPress={() => openActions(index)}
          />
        ))}
        {items.length < MAX_PHOTO_COUNT && (
          <AddPhotoTile
            photoCount={items.length}
            isDisabled={saveStatus === 'saving'}
            onPress={() => setOpenSheet('source')}
          />
        )}
      </View>
      {saveStatus === 'failed' && unsentCount > 0 && (
        <Banner
          icon="cloud-alert-outline"
          message={t('photos.notUploaded', { count: unsentCount })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      <PhotoPicker
        isVisible={openSheet === 'source'}
        onClose={closeSheet}
        onPick={photos.addPhoto}
      />
      <PhotoActions
        photos={photos}
        index={selectedIndex}
        isVisible={openSheet === 'actions'}
        onClose={closeSheet}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
