import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Dashboard } from '@/api';
import { Caption, Card, Column, Figure, type IconName, IconTile, Row } from '@/components';
import { spacing, type Tone } from '@/config';
import { selectOrderCounts, useAppSelector, useFormatter } from '@/store';

interface CountTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number | undefined;
  onPress: () => void;
}

function CountTile({ icon, tone, label, count, onPress }: CountTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  return (
    <Card style={styles.tile} onPress={onPress}>
      <Row gap="sm">
        <IconTile icon={icon} tone={tone} size={36} />
        <Column fill>
          <Figure value={count === undefined ? t('common.noValue') : formatNumber(count)} />
        </Column>
      </Row>
      <Caption>{label}</Caption>
    </Card>
  );
}

export function CountTiles({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useAppSelector((state) => selectOrderCounts(state)?.Pending);

  return (
    <Row gap="sm" align="stretch">
      <CountTile
        icon="clock-outline"
        tone="warning"
        label={t('orderStatus.Pending')}
        count={pendingCount}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Orders', params: { status: 'Pending' } })
        }
      />
      <CountTile
        icon="package-variant"
        tone="error"
        label={t('products.filters.lowStock')}
        count={dashboard.lowStockCount}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Products', params: { filter: 'lowStock' } })
        }
      />
      <CountTile
        icon="message-text-outline"
        tone="info"
        label={t('common.unread')}
        count={dashboard.unreadThreadCount}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Inquiries', params: { status: 'Open' } })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm },
});
