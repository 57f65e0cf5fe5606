import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/config';
import { type Coordinates, useServices } from '@/services';

import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListItem } from '../ListItem';
import { TextButton } from '../TextButton';

const COORDINATE_FRACTION_DIGITS = 5;

type RequestStatus = 'idle' | 'locating' | 'granted' | 'denied' | 'unavailable';

interface LocationFieldProps {
  pin: Coordinates | null;
  onChange: (pin: Coordinates | null) => void;
}

export function LocationField({ pin, onChange }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { links, location, PinMap } = useServices();
  const [status, setStatus] = useState<RequestStatus>('idle');

  async function locateShop(): Promise<void> {
    setStatus('locating');
    const result = await location.getCurrentPosition();
    setStatus(result.status);
    if (result.status === 'granted') {
      onChange(result.coordinates);
    }
  }

  if (pin) {
    return (
      <Card>
        <ListItem
          leading={<IconTile icon="map-marker-check-outline" tone="success" />}
          title={t('shop.pinned')}
          caption={[pin.lat, pin.lng]
            .map((degrees) => degrees.toFixed(COORDINATE_FRACTION_DIGITS))
            .join(', ')}
          trailing={<TextButton label={t('common.remove')} onPress={() => onChange(null)} />}
        />
        {PinMap && (
          <View style={styles.map}>
            <PinMap coordinates={pin} onChange={onChange} />
          </View>
        )}
      </Card>
    );
  }

  const isLocating = status === 'locating';
  return (
    <>
      <Card onPress={() => void locateShop()}>
        <ListItem
          leading={<IconTile icon="crosshairs-gps" />}
          title={t('shop.pin')}
          caption={t(isLocating ? 'shop.locating' : 'common.optional')}
          trailing={isLocating && <ActivityIndicator color={colors.primary} />}
          hasChevron={!isLocating}
        />
      </Card>
      {status === 'denied' && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t('shop.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: () => links.openSettings() }}
        />
      )}
      {status === 'unavailable' && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t('shop.locationUnavailable')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: radii.image, overflow: 'hidden' },
});
