import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '../../i18n';
import { Badge } from './Badge';

/** The tone and icon of each contribution state. `queued` exists only on the device. */
export const contributionStateAppearance = {
  due: { tone: 'warning', icon: Clock },
  submitted: { tone: 'info', icon: Hourglass },
  confirmed: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
  overdue: { tone: 'danger', icon: TriangleAlert },
  queued: { tone: 'neutral', icon: CloudUpload },
} as const;

export type DisplayedContributionState = keyof typeof contributionStateAppearance;

export function ContributionStateBadge({ state }: { state: DisplayedContributionState }) {
  const { t } = useTranslation();
  return <Badge label={t(`components.state.${state}`)} {...contributionStateAppearance[state]} />;
}
