import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { Membership } from '../../../api';
import { Button, Row } from '../../../components';
import { useTranslation } from '../../../i18n';
import { TurnSheet } from '../TurnSheet';
import type { MemberSheetProps } from '../types';
import { renumberTurns } from './useOrderDraft';

interface MoveSheetProps extends MemberSheetProps {
  order: Membership[];
  onMove: (sourceIndex: number, targetIndex: number) => void;
}

const STEPS = [
  { key: 'moveUp', icon: ArrowUp, offset: -1 },
  { key: 'moveDown', icon: ArrowDown, offset: 1 },
] as const;

/** Reorders without dragging: by one turn, or straight to any turn. */
export function MoveSheet({ committee, membership, order, onMove, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const index = order.findIndex(({ id }) => id === membership.id);

  return (
    <TurnSheet
      title={t('members.order.chooseTurn', { name: membership.displayName })}
      committee={committee}
      holders={renumberTurns(order)}
      turnCount={order.length}
      value={index + 1}
      onSelect={(payoutRound) => onMove(index, payoutRound - 1)}
      onClose={onClose}
      footer={
        <Row>
          {STEPS.map(({ key, icon, offset }) => (
            <Button
              key={key}
              label={t(`members.order.${key}`)}
              icon={icon}
              variant="secondary"
              size="small"
              fill
              disabled={!order[index + offset]}
              onPress={() => onMove(index, index + offset)}
            />
          ))}
        </Row>
      }
    />
  );
}
