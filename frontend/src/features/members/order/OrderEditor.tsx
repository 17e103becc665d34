import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';

import type { CommitteeDetail } from '../../../api';
import { Button, ErrorNotice, Screen, useDiscardGuard, useToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useSuccessFeedback } from '../useSuccessFeedback';
import { DrawSheet } from './DrawSheet';
import { OrderList } from './OrderList';
import { useSavePayoutOrderMutation } from './queries';
import { useDraw } from './useDraw';
import { useOrderDraft } from './useOrderDraft';

export function OrderEditor({ committee }: { committee: CommitteeDetail }) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const showToast = useToast();
  const draft = useOrderDraft(committee);
  const draw = useDraw(committee.id, draft);
  const [isDrawOpen, setIsDrawOpen] = useState(false);
  const saveMutation = useSavePayoutOrderMutation(committee.id);
  const { discardSheet, allowLeave } = useDiscardGuard(draft.unsavedOrder !== undefined);
  const onSuccess = useSuccessFeedback(t('members.order.saved'), () => {
    allowLeave();
    goBack();
  });

  function saveOrder() {
    if (draft.unsavedOrder) saveMutation.mutate(draft.unsavedOrder, { onSuccess });
    else goBack();
  }

  function openDraw() {
    if (draw.entrants.length < 2) return showToast(t('members.draw.tooFew'), 'info');
    draw.resetDraw();
    setIsDrawOpen(true);
  }

  return (
    <Screen
      title={t('members.order.title')}
      isScrollable={false}
      trailing={
        <Button
          label={t('members.draw.shuffle')}
          icon={Shuffle}
          variant="secondary"
          size="small"
          onPress={openDraw}
        />
      }
      footer={
        <>
          <ErrorNotice error={saveMutation.error} />
          <Button label={t('common.done')} isBusy={saveMutation.isPending} onPress={saveOrder} />
        </>
      }
    >
      {/* Behind the sheet, the list would show the result before the draw ends. */}
      {draw.phase !== 'drawing' && <OrderList committee={committee} draft={draft} />}
      {isDrawOpen && (
        <DrawSheet
          draw={draw}
          pinnedCount={draft.pinnedIds.length}
          onClose={() => setIsDrawOpen(draw.phase === 'drawing')}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
