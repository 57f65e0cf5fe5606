import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Caption, Icon, IconTile, Text, Touchable } from '@/components';
import { radii, spacing, useAppTheme } from '@/config';

import type { DraftPhoto } from './savePhotoDraft';
import type { SaveStatus } from './useProductPhotos';

export const MAX_PHOTO_COUNT = 5;

interface PhotoTileProps {
  photo: DraftPhoto;
  label: string;
  isCover: boolean;
  saveStatus: SaveStatus;
  onPress: () => void;
}

function Scrim(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.scrim, { backgroundColor: colors.scrim }]} />;
}

export function PhotoTile({
  photo,
  label,
  isCover,
  saveStatus,
  onPress,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const uploadStatus = photo.imageUrl ? 'idle' : saveStatus;

  return (
    <Touchable
      aria-label={label}
      aria-busy={uploadStatus === 'saving'}
      onPress={saveStatus === 'saving' ? undefined : onPress}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <Image source={{ uri: photo.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      {uploadStatus !== 'idle' && <Scrim />}
      {uploadStatus === 'saving' && (
        <ActivityIndicator aria-label={t('photos.uploading')} color={colors.onSummary} />
      )}
      {uploadStatus === 'failed' && (
        <IconTile icon="cloud-alert-outline" tone="error" size={36} isRound />
      )}
      {isCover && (
        <View style={styles.coverBadge}>
          <Scrim />
          <Text variant="badge" color="onSummary">
            {t('photos.cover')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

interface AddPhotoTileProps {
  photoCount: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ photoCount, isDisabled, onPress }: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Touchable
      aria-label={t('photos.add')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, styles.addTile, { borderColor: colors.primary }]}
    >
      <Icon name="camera-plus-outline" size={26} color="primary" />
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        {t('photos.add')}
      </Text>
      <Caption maxFontSizeMultiplier={1.3}>
        {t('photos.count', { count: photoCount, total: MAX_PHOTO_COUNT })}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Three tiles fit a row on every phone.
  tile: {
    width: '31%',
    maxWidth: 112,
    aspectRatio: 1,
    borderRadius: radii.image,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  addTile: { borderWidth: 1, borderStyle: 'dashed' },
  scrim: { position: 'absolute', inset: 0, opacity: 0.6 },
  coverBadge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.badge,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
});
