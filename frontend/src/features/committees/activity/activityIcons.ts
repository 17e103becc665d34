import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pencil from 'lucide-react-native/icons/pencil';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';

import type { ActivityEntry, ActivityKind } from '../../../api';
import type { IconComponent } from '../../../components';
import type { Tone } from '../../../theme';

type ActivityIcon = { icon: IconComponent; tone: Tone };

const ICONS: Record<ActivityKind, ActivityIcon> = {
  committee_created: { icon: Sparkles, tone: 'brand' },
  committee_imported: { icon: NotebookPen, tone: 'brand' },
  committee_updated: { icon: Pencil, tone: 'neutral' },
  committee_started: { icon: Flag, tone: 'brand' },
  committee_completed: { icon: PartyPopper, tone: 'success' },
  committee_cancelled: { icon: Ban, tone: 'danger' },
  member_joined: { icon: UserRoundPlus, tone: 'brand' },
  member_added: { icon: UserRoundPlus, tone: 'brand' },
  member_removed: { icon: UserRoundMinus, tone: 'neutral' },
  member_renamed: { icon: Pencil, tone: 'neutral' },
  slot_claimed: { icon: UserRoundCheck, tone: 'brand' },
  slot_unlinked: { icon: Unlink, tone: 'warning' },
  account_deleted: { icon: UserRoundMinus, tone: 'neutral' },
  role_changed: { icon: Crown, tone: 'brand' },
  payer_changed: { icon: UsersRound, tone: 'neutral' },
  payout_order_changed: { icon: ListOrdered, tone: 'brand' },
  payout_order_shuffled: { icon: Shuffle, tone: 'brand' },
  payment_submitted: { icon: Hourglass, tone: 'info' },
  payment_confirmed: { icon: Check, tone: 'success' },
  payment_rejected: { icon: X, tone: 'danger' },
  payment_reversed: { icon: Undo2, tone: 'danger' },
  cash_recorded: { icon: Banknote, tone: 'success' },
  payment_covered: { icon: Handshake, tone: 'warning' },
  debt_settled: { icon: Handshake, tone: 'success' },
  payout_recorded: { icon: HandCoins, tone: 'brand' },
  payout_acknowledged: { icon: CheckCheck, tone: 'success' },
};

export function getActivityIcon({ kind, payload }: ActivityEntry): ActivityIcon {
  if (kind === 'payout_acknowledged' && !payload.received)
    return { icon: TriangleAlert, tone: 'danger' };
  return ICONS[kind] ?? ICONS.committee_updated;
}
