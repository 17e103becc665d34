import Crown from 'lucide-react-native/icons/crown';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ComponentType } from 'react';

import type { MembershipAction } from '../../../api';
import {
  IconTile,
  ListGroup,
  ListRow,
  SectionLabel,
  type IconComponent,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useSession } from '../../auth';
import { getCurrentRound } from '../../committees/selectors';
import { ClaimCodeSheet } from '../invite/ClaimCodeSheet';
import type { MemberProps, MemberSheetProps } from '../types';
import { DemoteSheet, PromoteSheet, RemoveSheet, UnlinkSheet } from './confirmSheets';
import { EditMemberSheet } from './EditMemberSheet';
import { PayerSheet, PayoutRoundSheet } from './optionSheets';

interface ActionDefinition {
  action: Exclude<MembershipAction, 'approve' | 'record_payout'>;
  icon: IconComponent;
  Sheet: ComponentType<MemberSheetProps>;
  isDestructive?: boolean;
}

const DEFINITIONS: ActionDefinition[] = [
  { action: 'set_payout_round', icon: HandCoins, Sheet: PayoutRoundSheet },
  { action: 'edit', icon: Pencil, Sheet: EditMemberSheet },
  { action: 'issue_claim_code', icon: KeyRound, Sheet: ClaimCodeSheet },
  { action: 'set_payer', icon: Wallet, Sheet: PayerSheet },
  { action: 'promote', icon: Crown, Sheet: PromoteSheet },
  { action: 'demote', icon: ShieldOff, Sheet: DemoteSheet, isDestructive: true },
  { action: 'unlink', icon: Unlink, Sheet: UnlinkSheet, isDestructive: true },
  { action: 'remove', icon: UserRoundMinus, Sheet: RemoveSheet, isDestructive: true },
];

export function MemberActions({ committee, membership }: MemberProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isSelf = useSession().user.id === membership.userId;
  const [selected, setSelected] = useState<ActionDefinition>();
  const definitions = DEFINITIONS.filter(({ action }) => membership.actions.includes(action));
  const readyRound = membership.actions.includes('record_payout') && getCurrentRound(committee);

  return (
    <>
      {membership.actions.length > 0 && <SectionLabel title={t('members.detail.manage')} />}
      <ListGroup>
        {readyRound && (
          <ListRow
            leading={<IconTile icon={HandCoins} tone="success" />}
            title={t('members.actions.set_payout_round.label')}
            subtitle={t('members.actions.record_payout.hint')}
            onPress={() =>
              navigate('PayoutConfirm', { committeeId: committee.id, roundId: readyRound.id })
            }
          />
        )}
        {definitions.map((definition) => {
          const { action, icon, isDestructive } = definition;
          const textKey = action === 'demote' && isSelf ? 'step_down' : action;
          return (
            <ListRow
              key={action}
              leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'brand'} />}
              title={t(`members.actions.${textKey}.label`)}
              titleColor={isDestructive ? 'danger' : 'text'}
              subtitle={t(`members.actions.${textKey}.hint`)}
              onPress={() => setSelected(definition)}
            />
          );
        })}
      </ListGroup>
      {selected && (
        <selected.Sheet
          committee={committee}
          membership={membership}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}
