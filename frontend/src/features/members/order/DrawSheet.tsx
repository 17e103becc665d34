import Dices from 'lucide-react-native/icons/dices';

import {
  Button,
  Column,
  ErrorNotice,
  Sheet,
  Text,
  useAnnouncement,
  useSheetRef,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { DrawWheel } from './DrawWheel';
import type { Draw } from './useDraw';

interface DrawSheetProps {
  draw: Draw;
  pinnedCount: number;
  onClose: () => void;
}

export function DrawSheet({ draw, pinnedCount, onClose }: DrawSheetProps) {
  const { t } = useTranslation();
  const { sheetRef, dismissSheet } = useSheetRef();
  const { phase, entrants } = draw;
  const winner = phase === 'drawn' ? entrants[0] : undefined;
  const result =
    winner &&
    t('members.draw.result', { name: winner.displayName, payoutRound: winner.payoutRound });
  useAnnouncement(result);

  return (
    <Sheet
      ref={sheetRef}
      isVisible
      title={t('members.draw.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={draw.error} />
          {result ? (
            <Button label={t('members.draw.seeOrder')} onPress={dismissSheet} />
          ) : (
            <Button
              label={t(phase === 'drawing' ? 'members.draw.drawing' : 'members.draw.start')}
              icon={Dices}
              isBusy={phase === 'drawing'}
              onPress={draw.startDraw}
            />
          )}
        </>
      }
    >
      <DrawWheel phase={phase} entrants={entrants} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {result ?? t('members.draw.entrantCount', { count: entrants.length })}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {pinnedCount > 0 && `${t('members.draw.pinnedCount', { count: pinnedCount })} `}
          {t(result ? 'members.draw.saved' : 'members.draw.consequence')}
        </Text>
      </Column>
    </Sheet>
  );
}
