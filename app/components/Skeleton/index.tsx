import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '@/config';

import { Card } from '../Card';
import { Column, Row } from '../Layout';

const ROW_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

function SkeletonFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {children}
    </Column>
  );
}

export function ListSkeleton(): ReactElement {
  const fill = { backgroundColor: useAppTheme().colors.border };

  return (
    <SkeletonFrame>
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
    </SkeletonFrame>
  );
}

interface BlockSkeletonProps {
  rows: { height: number; columnCount?: number }[];
}

/** Empty cards in the shape of a screen that is not a list. */
export function BlockSkeleton({ rows }: BlockSkeletonProps): ReactElement {
  const fill = { backgroundColor: useAppTheme().colors.border };

  return (
    <SkeletonFrame>
      {rows.map(({ height, columnCount = 1 }, rowIndex) => (
        <Row key={rowIndex} gap="sm" style={{ opacity: ROW_OPACITIES[rowIndex] }}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Card key={columnIndex} style={[styles.block, { height }]}>
              <View style={[styles.line, styles.value, fill]} />
            </Card>
          ))}
        </Row>
      ))}
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  picture: { width: 48, height: 48, borderRadius: radii.image },
  line: { height: 12, borderRadius: radii.pill },
  title: { width: '60%' },
  caption: { width: '85%' },
  value: { width: 56 },
  block: { flex: 1, padding: spacing.lg },
});
