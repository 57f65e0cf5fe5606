import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order, Thread } from '@/api';
import {
  Card,
  Column,
  IconButton,
  ListItem,
  MenuCard,
  MenuRow,
  OrderImage,
  OrderSearchResults,
  Row,
  SearchSheetBody,
  Sheet,
  StatusBadge,
} from '@/components';
import { useFormatter, useOrder } from '@/store';
import { joinCaption } from '@/utils/text';

import { useThreadUpdater } from './useThread';

function OrderSummary({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { order } = useOrder(orderId);

  return (
    <Card onPress={() => navigation.navigate('OrderDetail', { orderId })}>
      <ListItem
        leading={<OrderImage order={order} size={40} />}
        title={order ? t('order.title', { orderNo: order.orderNo }) : t('order.fallbackTitle')}
        caption={
          order &&
          joinCaption(
            t('orders.itemCount', { count: order.items.length }),
            formatMoney(order.totalMinor),
          )
        }
        captionAccessory={order && <StatusBadge status={order.status} />}
      />
    </Card>
  );
}

export function LinkedOrder({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { saveThread, isSaving } = useThreadUpdater(thread.id);
  const [isPicking, setIsPicking] = useState(false);
  const [searchText, setSearchText] = useState(thread.customerName);

  function linkOrder({ id, orderNo }: Order): void {
    setIsPicking(false);
    void saveThread({ orderId: id }, t('thread.linked', { orderNo }));
  }

  return (
    <>
      {thread.orderId ? (
        <Row gap="sm">
          <Column fill>
            <OrderSummary orderId={thread.orderId} />
          </Column>
          <IconButton
            icon="link-variant-off"
            label={t('thread.unlink')}
            color="secondaryText"
            isLoading={isSaving}
            onPress={() => saveThread({ orderId: null }, t('thread.unlinked'))}
          />
        </Row>
      ) : (
        <MenuCard>
          <MenuRow
            icon="link-variant"
            label={t('thread.link')}
            onPress={() => setIsPicking(true)}
          />
        </MenuCard>
      )}
      <Sheet isVisible={isPicking} title={t('thread.link')} onClose={() => setIsPicking(false)}>
        <SearchSheetBody
          placeholder={t('orders.search')}
          searchText={searchText}
          onSearch={setSearchText}
        >
          <OrderSearchResults search={searchText.trim()} onSelect={linkOrder} />
        </SearchSheetBody>
      </Sheet>
    </>
  );
}
