import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { Caption, Column, IconButton, Row } from '@/components';

import { PhotoOverlay } from './PhotoOverlay';
import type { DraftPhoto } from './savePhotoDraft';

const MAX_SCALE = 4;

interface PhotoViewerProps {
  photos: DraftPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const photoSize = Math.min(width, height);

  return (
    <PhotoOverlay
      title={t('photos.label', { position: index + 1, total: photos.length })}
      onClose={onClose}
      footer={
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <Column fill>
            <Caption align="center">{t('photos.viewerHint')}</Caption>
          </Column>
          <IconButton
            icon="chevron-right"
            label={t('photos.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </Row>
      }
    >
      <Gallery
        ref={galleryRef}
        data={photos}
        keyExtractor={(photo) => photo.id}
        initialIndex={initialIndex}
        maxScale={MAX_SCALE}
        onIndexChange={setIndex}
        renderItem={({ uri }) => (
          <Image
            source={{ uri }}
            resizeMode="contain"
            style={{ width: photoSize, height: photoSize }}
          />
        )}
      />
    </PhotoOverlay>
  );
}
