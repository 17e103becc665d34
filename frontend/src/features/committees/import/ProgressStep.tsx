import {
  Avatar,
  AvatarStack,
  DateField,
  FormStepper,
  FormSwitchRow,
  ListGroup,
  ListRow,
  Notice,
} from '../../../components';
import { getToday, useFormatters, useTranslation } from '../../../i18n';
import { addIntervals, getDueDate } from '../schedule';
import { ArrearsRow } from './ArrearsRow';
import { useImportContext } from './importForm';

export function ProgressStep() {
  const { t } = useTranslation();
  const { formatDate, formatList } = useFormatters();
  const { control, values, names, setValue } = useImportContext();
  const { currentRound, frequency } = values;
  const paidOutNames = names.slice(0, currentRound - 1);
  const recipientName = names[currentRound - 1] ?? '';
  const hasEarlierRounds = paidOutNames.length > 0;

  return (
    <>
      <FormStepper
        control={control}
        name="currentRound"
        label={t('committees.import.currentRound')}
        min={1}
        max={names.length}
      />
      <DateField
        label={t('committees.import.dueDate', { number: currentRound })}
        hint={
          hasEarlierRounds
            ? t('committees.import.dueDateHint', { date: formatDate(values.startDate, 'full') })
            : undefined
        }
        value={getDueDate(values, currentRound)}
        onChange={(dueDate) =>
          setValue('startDate', addIntervals(dueDate, frequency, 1 - currentRound))
        }
      />
      {hasEarlierRounds && getDueDate(values, currentRound - 1) > getToday() && (
        <Notice
          tone="warning"
          message={t('committees.import.futureRound', { number: currentRound - 1 })}
        />
      )}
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
