import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Crown from 'lucide-react-native/icons/crown';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';

import type { IconComponent } from '../../components';
import type { Tone } from '../../theme';
import type { NotificationVariant } from './notificationText';

export const notificationAppearance: Record<
  NotificationVariant,
  { icon: IconComponent; tone: Tone }
> = {
  payment_reminder: { icon: AlarmClock, tone: 'warning' },
  payment_overdue: { icon: TriangleAlert, tone: 'danger' },
  join_requested: { icon: UserRoundPlus, tone: 'brand' },
  claim_requested: { icon: UserRoundPlus, tone: 'brand' },
  join_approved: { icon: UserRoundCheck, tone: 'success' },
  join_declined: { icon: UserRoundX, tone: 'neutral' },
  member_removed: { icon: UserRoundX, tone: 'neutral' },
  slot_unlinked: { icon: Unlink, tone: 'neutral' },
  role_changed: { icon: Crown, tone: 'brand' },
  admin_demoted: { icon: Crown, tone: 'neutral' },
  payer_changed: { icon: Wallet, tone: 'brand' },
  payer_cleared: { icon: Wallet, tone: 'neutral' },
  committee_started: { icon: Play, tone: 'brand' },
  committee_completed: { icon: PartyPopper, tone: 'success' },
  committee_cancelled: { icon: Ban, tone: 'neutral' },
  terms_changed: { icon: Pencil, tone: 'brand' },
  payment_instructions_changed: { icon: Landmark, tone: 'warning' },
  payment_submitted: { icon: Hourglass, tone: 'info' },
  payment_confirmed: { icon: Check, tone: 'success' },
  payment_rejected: { icon: X, tone: 'danger' },
  payment_reversed: { icon: Undo2, tone: 'danger' },
  cash_recorded: { icon: Banknote, tone: 'success' },
  payment_covered: { icon: Handshake, tone: 'warning' },
  debt_settled: { icon: Handshake, tone: 'success' },
  round_ready: { icon: HandCoins, tone: 'brand' },
  payout_recorded: { icon: Sparkles, tone: 'brand' },
  own_payout_recorded: { icon: Sparkles, tone: 'warning' },
  payout_acknowledged: { icon: CheckCheck, tone: 'success' },
  payout_disputed: { icon: TriangleAlert, tone: 'danger' },
};
