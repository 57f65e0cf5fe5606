import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import almondsImage from '@/assets/images/almonds.jpg';
import apricotsImage from '@/assets/images/apricots.jpg';
import pistachiosImage from '@/assets/images/pistachios.jpg';
import { radii, useAppTheme } from '@/config';

import { EmptyState } from '../EmptyState';

export function FirstProductPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useAppTheme();

  return (
    <EmptyState
      illustration={
        <View aria-hidden style={styles.photos}>
          <Image source={pistachiosImage} style={[styles.photo, styles.leftPhoto]} />
          <View style={[styles.centerFrame, { backgroundColor: colors.background }]}>
            <Image source={almondsImage} style={styles.photo} />
          </View>
          <Image source={apricotsImage} style={[styles.photo, styles.rightPhoto]} />
        </View>
      }
      title={t('products.firstTitle')}
      message={t('products.firstMessage')}
      action={{
        label: t('products.addProduct'),
        icon: 'plus',
        onPress: () => navigation.navigate('ProductEditor', {}),
      }}
    />
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', alignItems: 'flex-end' },
  photo: { width: 84, height: 84, borderRadius: radii.image },
  centerFrame: {
    zIndex: 1,
    padding: 4,
    marginHorizontal: -14,
    marginBottom: 6,
    borderRadius: radii.card,
  },
  leftPhoto: { transform: [{ rotate: '-10deg' }] },
  rightPhoto: { transform: [{ rotate: '10deg' }] },
});
