import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';

import type { SheetAction } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';

const ACTIONS = [
  { name: 'create', icon: Plus, route: 'CreateCommittee' },
  { name: 'import', icon: NotebookPen, route: 'ImportCommittee' },
  { name: 'join', icon: QrCode, route: 'Join' },
] as const;

/** Create, Bring in existing and Join. */
export function useAddCommitteeActions(): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return ACTIONS.map(({ name, icon, route }) => ({
    icon,
    label: t(`common.addCommittee.${name}`),
    description: t(`common.addCommittee.${name}Hint`),
    onPress: () => navigation.navigate(route),
  }));
}
