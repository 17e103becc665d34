import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import type { CommitteeDetail } from '../../../api';
import { useMutationSubmit } from '../../../api/useMutationSubmit';
import { Button, ConfirmSheet, IconButton, Sheet, useSheet, useToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useCancelCommitteeMutation } from '../queries';
import { TermsSummary } from '../TermsSummary';

/** The header's menu: the terms for every member, and Cancel for an admin. */
export function CommitteeMenu({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const menuSheet = useSheet();
  const cancelSheet = useSheet();
  const cancellation = useCancelCommitteeMutation(committee.id);
  const submitCancellation = useMutationSubmit(cancellation);
  const canCancel = committee.actions.includes('cancel');

  function openCancelSheet() {
    cancellation.reset();
    menuSheet.close();
    cancelSheet.open();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('committees.menu.open')} onPress={menuSheet.open} />
      <Sheet
        {...menuSheet.props}
        title={t('committees.menu.title')}
        footer={
          canCancel && (
            <Button
              variant="dangerOutline"
              icon={Ban}
              label={t('committees.cancel.action')}
              onPress={openCancelSheet}
            />
          )
        }
      >
        <TermsSummary terms={committee} />
      </Sheet>
      {canCancel && (
        <ConfirmSheet
          {...cancelSheet.props}
          isDestructive
          title={t('committees.cancel.title', { name: committee.name })}
          message={t(
            committee.status === 'draft'
              ? 'committees.cancel.draftMessage'
              : 'committees.cancel.activeMessage',
          )}
          confirmLabel={t('committees.cancel.action')}
          cancelLabel={t('committees.cancel.keep')}
          isBusy={cancellation.isPending}
          error={cancellation.error}
          onConfirm={() =>
            submitCancellation(undefined, {
              onSuccess: () => showToast(t('committees.cancel.done')),
            })
          }
        />
      )}
    </>
  );
}
