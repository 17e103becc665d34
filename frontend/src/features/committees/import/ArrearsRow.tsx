import {
  Badge,
  Button,
  Checkbox,
  Column,
  ListRow,
  Sheet,
  useSheet,
  useSheetRef,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useImportContext } from './importForm';

/** One earlier round. It opens a sheet in which the admin ticks who still owes for it. */
export function ArrearsRow({ roundNumber }: { roundNumber: number }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const {
    values: { unpaidContributions },
    names,
    setValue,
  } = useImportContext();
  const sheet = useSheet();
  const { sheetRef, dismissSheet } = useSheetRef();

  const slots = names
    .map((name, index) => ({
      name,
      payoutRound: index + 1,
      entry: unpaidContributions.find(
        (entry) => entry.roundNumber === roundNumber && entry.payoutRound === index + 1,
      ),
    }))
    // The arrears of a round are owed to its recipient, who therefore cannot owe them.
    .filter(({ payoutRound }) => payoutRound !== roundNumber);
  const debtorNames = slots.filter(({ entry }) => entry).map(({ name }) => name);

  return (
    <>
      <ListRow
        hasChevron
        title={t('common.round', { number: roundNumber })}
        subtitle={formatList(debtorNames) || t('committees.import.everyonePaid')}
        trailing={
          debtorNames.length > 0 && (
            <Badge
              tone="danger"
              label={t('committees.import.debtorCount', { count: debtorNames.length })}
            />
          )
        }
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        ref={sheetRef}
        title={t('committees.import.arrearsTitle', { number: roundNumber })}
        message={t('committees.import.arrearsMessage', { name: names[roundNumber - 1] })}
        footer={<Button label={t('common.done')} onPress={dismissSheet} />}
      >
        <Column>
          {slots.map(({ name, payoutRound, entry }) => (
            <Checkbox
              key={payoutRound}
              label={t('committees.import.slot', { number: payoutRound, name })}
              value={entry !== undefined}
              onChange={(isUnpaid) =>
                setValue(
                  'unpaidContributions',
                  isUnpaid
                    ? [...unpaidContributions, { payoutRound, roundNumber }]
                    : unpaidContributions.filter((other) => other !== entry),
                )
              }
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
