import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import type { CommitteeDetail } from '../../api';
import {
  Button,
  ErrorNotice,
  Notice,
  QueryView,
  Screen,
  useDiscardGuard,
  useToast,
} from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import {
  FirstPaymentNotice,
  GraceDaysField,
  NameField,
  OwnShareField,
  PaymentInstructionsField,
  SlotCountField,
  TermsFields,
} from './form/TermsFields';
import { getChangedTerms, toTermsInput, useTermsForm } from './form/termsForm';
import { useCommitteeQuery, useUpdateCommitteeMutation } from './queries';
import { getActiveMemberships } from './selectors';

export function EditCommitteeScreen({ route }: ScreenProps<'EditCommittee'>) {
  const { t } = useTranslation();
  const query = useCommitteeQuery(route.params.committeeId);
  if (query.data) return <EditCommitteeForm committee={query.data} />;

  return (
    <Screen title={t('committees.edit.title')} leading="close">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function EditCommitteeForm({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [initialTerms] = useState(committee);
  const form = useTermsForm(toTermsInput(initialTerms));
  const update = useUpdateCommitteeMutation(committee.id);
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty);

  function closeScreen() {
    showToast(t('committees.edit.saved'));
    allowLeave();
    navigation.goBack();
  }

  const saveTerms = form.handleSubmit((terms) =>
    update.mutate(getChangedTerms(initialTerms, terms), { onSuccess: closeScreen }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t('committees.edit.title')}
        leading="close"
        gap="lg"
        footer={
          <>
            <ErrorNotice error={update.error} />
            <Button label={t('common.save')} isBusy={update.isPending} onPress={saveTerms} />
          </>
        }
      >
        {committee.status === 'draft' ? (
          <>
            <TermsFields />
            <FirstPaymentNotice />
            <SlotCountField memberCount={getActiveMemberships(committee).length} />
            <OwnShareField />
            <PaymentInstructionsField />
          </>
        ) : (
          <>
            <NameField />
            <GraceDaysField hint={t('committees.fields.graceDaysHint')} />
            <PaymentInstructionsField />
            <Notice tone="neutral" icon={Lock} message={t('committees.edit.locked')} />
          </>
        )}
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}
