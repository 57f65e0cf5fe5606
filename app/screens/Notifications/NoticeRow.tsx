import type { ReactElement } from 'react';

import { describeNotice, type Notice } from '@/api';
import { Caption, Card, IconTile, ListItem, NOTICE_TILES, UnreadMarker } from '@/components';
import { useOpenNotice } from '@/navigation/useOpenNotice';
import { useFormatter } from '@/store';

interface NoticeRowProps {
  notice: Notice;
  now: number;
}

export function NoticeRow({ notice, now }: NoticeRowProps): ReactElement {
  const formatter = useFormatter();
  const openNotice = useOpenNotice();
  const { title, body } = describeNotice(notice, formatter);

  return (
    <Card onPress={() => openNotice(notice)}>
      <ListItem
        leading={<IconTile {...NOTICE_TILES[notice.type]} />}
        title={title}
        caption={body}
        isEmphasized={!notice.read}
        trailing={
          <>
            <Caption>{formatter.formatAge(notice.createdAt, now)}</Caption>
            {!notice.read && <UnreadMarker />}
          </>
        }
      />
    </Card>
  );
}
