import { Badge } from '../../components';
import { useTranslation } from '../../i18n';
import { CELL_APPEARANCE, getStateLabelKey } from './cellAppearance';
import type { CellState } from './ledgerView';

export function CellStateBadge({ state }: { state: CellState }) {
  const { t } = useTranslation();
  return <Badge label={t(getStateLabelKey(state))} {...CELL_APPEARANCE[state]} />;
}
