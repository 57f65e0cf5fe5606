import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api';
import { Avatar, Card, Divider, IconButton, ListItem, Row, Touchable } from '@/components';
import { spacing } from '@/config';
import { useServices } from '@/services';
import { useShop, useToast } from '@/store';
import { buildCallUrl, buildMapsUrl, buildWhatsAppUrl } from '@/utils/contactLinks';

import { DetailLine } from './DetailLine';

const BUTTON_COLORS = { color: 'primary', backgroundColor: 'background' } as const;

export function CustomerCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { links, locale } = useServices();
  const shop = useShop();
  const showToast = useToast();
  const { customerName, customerPhone, deliveryAddress, note } = order;
  const whatsAppUrl = buildWhatsAppUrl(customerPhone, shop.phone, locale.languageTag);

  function openUrl(url: string): void {
    links.openUrl(url).catch(() => showToast(t('order.linkFailed')));
  }

  return (
    <Card>
      <ListItem
        leading={<Avatar name={customerName} />}
        title={customerName}
        caption={customerPhone}
        lineCount={0}
        trailing={
          <Row gap="xs">
            <IconButton
              {...BUTTON_COLORS}
              icon="phone-outline"
              label={t('order.call')}
              onPress={() => openUrl(buildCallUrl(customerPhone))}
            />
            {whatsAppUrl ? (
              <IconButton
                {...BUTTON_COLORS}
                icon="whatsapp"
                label={t('order.whatsApp')}
                onPress={() => openUrl(whatsAppUrl)}
              />
            ) : null}
          </Row>
        }
      />
      <Divider />
      <Touchable
        role="link"
        accessibilityHint={t('order.mapsHint')}
        hitSlop={spacing.md}
        onPress={() => openUrl(buildMapsUrl(deliveryAddress))}
      >
        <DetailLine icon="map-marker-outline" text={deliveryAddress} trailingIcon="directions" />
      </Touchable>
      {note ? <DetailLine icon="note-text-outline" text={note} /> : null}
    </Card>
  );
}
