import { Avatar, AvatarStack, FormSwitchRow, ListGroup, ListRow } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { ArrearsRow } from './ArrearsRow';
import { CurrentRoundFields } from './CurrentRoundFields';
import { useImportContext } from './importForm';

export function ProgressStep() {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { control, values, names } = useImportContext();
  const { currentRound } = values;
  const paidOutNames = names.slice(0, currentRound - 1);
  const recipientName = names[currentRound - 1] ?? '';
  const hasEarlierRounds = paidOutNames.length > 0;

  return (
    <>
      <CurrentRoundFields />
      <ListGroup>
        <ListRow
          overline={t('committees.rounds.current', { number: currentRound })}
          title={t('committees.rounds.turn', { name: recipientName })}
          trailing={<Avatar name={recipientName} size={34} />}
        />
        {hasEarlierRounds && (
          <ListRow
            overline={t('committees.import.paidOut')}
            title={formatList(paidOutNames)}
            trailing={<AvatarStack names={paidOutNames} maxCount={3} />}
          />
        )}
      </ListGroup>
      {hasEarlierRounds && (
        <ListGroup>
          <FormSwitchRow
            control={control}
            name="areEarlierRoundsPaid"
            label={t('committees.import.fullyPaid')}
            description={t('committees.import.fullyPaidHint')}
          />
          {!values.areEarlierRoundsPaid &&
            paidOutNames.map((_name, index) => <ArrearsRow key={index} roundNumber={index + 1} />)}
        </ListGroup>
      )}
    </>
  );
}
