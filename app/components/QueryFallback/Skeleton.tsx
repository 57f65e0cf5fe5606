import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/config';

import { Card } from '../Card';
import { Column, Row } from '../Layout';

const ROW_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useAppTheme().colors.border };

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row>
            <View style={[styles.picture, fill]} />
            <Column fill gap="sm">
              <View style={[styles.line, styles.title, fill]} />
              <View style={[styles.line, styles.caption, fill]} />
            </Column>
            <View style={[styles.line, styles.value, fill]} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { width: 48, height: 48, borderRadius: radii.image },
  line: { height: 12, borderRadius: radii.pill },
  title: { width: '60%' },
  caption: { width: '85%' },
  value: { width: 64 },
});
