import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { api, type ExportReportApiArg, getErrorMessage } from '@/api';
import { Banner, Card, Column, IconTile, ListItem, SheetBody, Touchable } from '@/components';
import { useAppTheme } from '@/config';
import { useServices } from '@/services';

const OPTIONS = [
  { kind: 'orders', icon: 'receipt-text-outline', tone: 'primary' },
  { kind: 'payments', icon: 'cash-multiple', tone: 'success' },
] as const;

type ExportKind = ExportReportApiArg['kind'];
export type ExportPeriod = Omit<ExportReportApiArg, 'kind'>;

/** Stays open after an export, because an accountant usually needs both files. */
export function ExportOptions({ period, date }: ExportPeriod): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { sharing } = useServices();
  const [fetchExport] = api.useLazyExportReportQuery();
  const [pendingKind, setPendingKind] = useState<ExportKind>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function exportFile(kind: ExportKind): Promise<void> {
    setPendingKind(kind);
    setErrorMessage(undefined);
    try {
      const { fileName, csv } = await fetchExport({ period, date, kind }).unwrap();
      await sharing.shareFile({ fileName, mimeType: 'text/csv', text: csv });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setPendingKind(undefined);
  }

  return (
    <SheetBody footer={errorMessage && <Banner message={errorMessage} />}>
      <Column gap="sm">
        {OPTIONS.map(({ kind, icon, tone }) => (
          <Touchable
            key={kind}
            aria-busy={kind === pendingKind}
            onPress={pendingKind ? undefined : () => void exportFile(kind)}
          >
            <Card>
              <ListItem
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`reportExport.${kind}.title`)}
                caption={t(`reportExport.${kind}.caption`)}
                trailing={kind === pendingKind && <ActivityIndicator color={colors.primary} />}
                hasChevron={kind !== pendingKind}
              />
            </Card>
          </Touchable>
        ))}
      </Column>
    </SheetBody>
  );
}
