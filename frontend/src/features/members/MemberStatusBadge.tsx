import { Badge, RoleBadge } from '../../components';
import { useTranslation } from '../../i18n';
import type { MemberStatus } from './selectors';

const TONES = {
  currentTurn: 'info',
  nameOnly: 'neutral',
  paidOut: 'success',
  active: 'neutral',
} as const;

export function MemberStatusBadge({ status }: { status: MemberStatus }) {
  const { t } = useTranslation();
  if (status === 'admin') return <RoleBadge role="admin" />;
  return <Badge label={t(`members.status.${status}`)} tone={TONES[status]} />;
}
