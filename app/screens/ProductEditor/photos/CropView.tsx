import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { CropZoom, type CropZoomRefType } from 'react-native-zoom-toolkit';

import { Banner, Button, Caption, Column, IconButton, Row } from '@/components';
import { spacing } from '@/config';
import { type LocalPhoto, useServices } from '@/services';

import { CropFrame } from './CropFrame';
import { getCropRegion } from './cropRegion';
import { PhotoOverlay } from './PhotoOverlay';

const MAX_OUTPUT_SIZE = 1200;
const MAX_SCALE = 4;
const SCALE_STEP = 0.5;

interface CropViewProps {
  photo: LocalPhoto;
  /** Receives the URI of the cropped photo. */
  onCrop: (uri: string) => void;
  onClose: () => void;
}

export function CropView({ photo, onCrop, onClose }: CropViewProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { width, height } = useWindowDimensions();
  const cropZoomRef = useRef<CropZoomRefType>(null);
  const [status, setStatus] = useState<'idle' | 'cropping' | 'failed'>('idle');
  const frameSize = Math.min(width - 2 * spacing.lg, height / 2);
  const cropSize = useMemo(() => ({ width: frameSize, height: frameSize }), [frameSize]);

  function changeScale(step: number): void {
    const state = cropZoomRef.current?.getState();
    if (state) {
      cropZoomRef.current?.setTransformState({ ...state, scale: state.scale + step });
    }
  }

  async function cropPhoto(): Promise<void> {
    if (!cropZoomRef.current) {
      return;
    }
    const region = getCropRegion(cropZoomRef.current.crop().crop, photo);
    setStatus('cropping');
    try {
      onCrop(await photos.cropPhoto(photo.uri, region, Math.min(region.size, MAX_OUTPUT_SIZE)));
    } catch {
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && <Banner message={t('photos.crop.failed')} />}
      <Row>
        <IconButton
          icon="magnify-minus-outline"
          label={t('photos.crop.zoomOut')}
          onPress={() => changeScale(-SCALE_STEP)}
        />
        <Column fill>
          <Caption align="center">{t('photos.crop.hint')}</Caption>
        </Column>
        <IconButton
          icon="magnify-plus-outline"
          label={t('photos.crop.zoomIn')}
          onPress={() => changeScale(SCALE_STEP)}
        />
      </Row>
      <Row gap="sm">
        <Button
          variant="secondary"
          label={t('photos.crop.reset')}
          onPress={() => cropZoomRef.current?.reset()}
        />
        <Column fill>
          <Button
            label={t('photos.crop.submit')}
            isLoading={status === 'cropping'}
            onPress={cropPhoto}
          />
        </Column>
      </Row>
    </>
  );

  return (
    <PhotoOverlay title={t('photos.crop.title')} footer={footer} onClose={onClose}>
      <CropZoom
        ref={cropZoomRef}
        cropSize={cropSize}
        resolution={photo}
        maxScale={MAX_SCALE}
        panMode="clamp"
        OverlayComponent={() => <CropFrame size={frameSize} />}
      >
        <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
      </CropZoom>
    </PhotoOverlay>
  );
}
