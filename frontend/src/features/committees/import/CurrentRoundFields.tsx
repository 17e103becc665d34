import { DateField, Notice, Stepper } from '../../../components';
import { getToday, useFormatters, useTranslation, type CalendarDate } from '../../../i18n';
import { addIntervals, getDueDate } from '../schedule';
import { useImportContext } from './importForm';

/** The current round and its due date. The start date follows them, unless the user chose it. */
export function CurrentRoundFields() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { values, names, setValue } = useImportContext();
  const { currentRound, currentDueDate, frequency, startDate } = values;
  const dueDate = getDueDate(values, currentRound);
  const getStartDate = (date: CalendarDate, roundNumber: number) =>
    addIntervals(date, frequency, 1 - roundNumber);
  const isStartDateDerived = startDate === getStartDate(currentDueDate, currentRound);
  const isClamped = isStartDateDerived && dueDate !== currentDueDate;
  const hint = t(
    isClamped ? 'committees.import.clampedDateHint' : 'committees.import.dueDateHint',
    { date: formatDate(startDate, 'full') },
  );

  function updateRound(roundNumber: number) {
    setValue('currentRound', roundNumber);
    if (isStartDateDerived) setValue('startDate', getStartDate(currentDueDate, roundNumber));
  }

  function updateDueDate(date: CalendarDate) {
    setValue('currentDueDate', date);
    setValue('startDate', getStartDate(date, currentRound));
  }

  return (
    <>
      <Stepper
        label={t('committees.import.currentRound')}
        min={1}
        max={names.length}
        value={currentRound}
        onChange={updateRound}
      />
      <DateField
        label={t('committees.import.dueDate', { number: currentRound })}
        hint={currentRound > 1 ? hint : undefined}
        value={dueDate}
        onChange={updateDueDate}
      />
      {currentRound > 1 && getDueDate(values, currentRound - 1) > getToday() && (
        <Notice
          tone="warning"
          message={t('committees.import.futureRound', { number: currentRound - 1 })}
        />
      )}
    </>
  );
}
