import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { ActivityIndicator, View } from 'react-native';

import { ErrorNotice, IconTile, ListRow, Sheet } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useTheme } from '../../../theme';
import type { LedgerView } from '../ledgerView';
import { useExportLedgerMutation } from './useExportLedgerMutation';

const FORMATS = [
  { format: 'pdf', icon: FileText, tone: 'brand' },
  { format: 'csv', icon: FileSpreadsheet, tone: 'success' },
] as const;

interface ExportSheetProps {
  ledger: LedgerView;
  updatedAt: number;
  onClose: () => void;
}

/** Stays open until sharing ends, since iOS cannot present the share sheet over a closing modal. */
export function ExportSheet({ ledger, updatedAt, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate, isPending, variables, error } = useExportLedgerMutation(ledger, updatedAt);

  return (
    <Sheet isVisible title={t('ledger.export.title')} onClose={onClose}>
      <View>
        {FORMATS.map(({ format, icon, tone }) => (
          <ListRow
            key={format}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`ledger.export.${format}`)}
            subtitle={t(`ledger.export.${format}Hint`)}
            trailing={
              isPending &&
              variables === format && (
                <ActivityIndicator aria-label={t('components.loading')} color={colors.brand} />
              )
            }
            onPress={isPending ? undefined : () => mutate(format, { onSuccess: onClose })}
          />
        ))}
      </View>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
