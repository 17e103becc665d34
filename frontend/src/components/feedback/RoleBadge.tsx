import Crown from 'lucide-react-native/icons/crown';

import { useTranslation } from '../../i18n';
import { Badge } from './Badge';

const roleAppearance = {
  admin: { tone: 'brand', icon: Crown },
  member: { tone: 'neutral' },
} as const;

export function RoleBadge({ role }: { role: keyof typeof roleAppearance }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.role.${role}`)} {...roleAppearance[role]} />;
}
