import Lock from 'lucide-react-native/icons/lock';

import { DetailRow, ListGroup, Notice } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { PotPreview } from './form/PotPreview';
import { OwnShareField, PaymentInstructionsField, TermsFields } from './form/TermsFields';
import { useTermsPreview } from './form/termsForm';
import { Wizard } from './form/Wizard';
import { getArrears, useImportContext, useImportForm } from './import/importForm';
import { ProgressStep } from './import/ProgressStep';
import { RosterStep } from './import/RosterStep';
import { useImportCommitteeMutation } from './queries';
import { getDueDate } from './schedule';
import { TermsSummary } from './TermsSummary';

export function ImportCommitteeScreen() {
  const { t } = useTranslation();
  const form = useImportForm();
  const mutation = useImportCommitteeMutation();

  return (
    <Wizard
      title={t('common.addCommittee.import')}
      submitLabel={t('committees.import.submit')}
      form={form}
      mutation={mutation}
      steps={[
        {
          heading: t('committees.wizard.termsHeading'),
          fields: ['name', 'contributionMinor', 'paymentInstructions'],
          content: <TermsStep />,
        },
        {
          heading: t('committees.import.rosterHeading'),
          fields: ['rosterText', 'ownRounds'],
          error: form.formState.errors.ownRounds?.message,
          content: <RosterStep />,
        },
        { heading: t('committees.import.progressHeading'), content: <ProgressStep /> },
        { heading: t('committees.wizard.reviewHeading'), content: <ReviewStep /> },
      ]}
    />
  );
}

function TermsStep() {
  const { t } = useTranslation();
  return (
    <>
      <TermsFields />
      <Notice message={t('committees.import.startDateNotice')} />
      <OwnShareField />
      <PaymentInstructionsField />
    </>
  );
}

function ReviewStep() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { values, names } = useImportContext();
  const terms = useTermsPreview();
  const { currentRound, ownRounds } = values;
  const arrearsMinor = getArrears(values).length * terms.contributionMinor;

  return (
    <>
      <PotPreview currentRound={currentRound} ownRounds={ownRounds} />
      <Notice icon={Lock} message={t('committees.import.lockNotice')} />
      <ListGroup>
        <DetailRow
          label={t('committees.import.currentRound')}
          value={t('committees.rounds.row', {
            number: currentRound,
            date: formatDate(getDueDate(terms, currentRound), 'full'),
          })}
        />
        <DetailRow
          label={t('committees.import.ownTurns', { count: ownRounds.length })}
          value={ownRounds
            .map((number) => t('committees.import.slot', { number, name: names[number - 1] }))
            .join('\n')}
        />
        {arrearsMinor > 0 && (
          <DetailRow
            label={t('committees.import.arrears')}
            value={formatMoney(arrearsMinor, terms.currency)}
            valueColor="danger"
          />
        )}
      </ListGroup>
      <TermsSummary terms={terms} />
    </>
  );
}
