import Percent from 'lucide-react-native/icons/percent';

import { contributionStateAppearance, type IconComponent } from '../../components';
import type { TranslationKey } from '../../i18n';
import type { Tone } from '../../theme';
import type { CellState } from './ledgerView';

export const CELL_APPEARANCE: Record<CellState, { tone: Tone; icon?: IconComponent }> = {
  ...contributionStateAppearance,
  partial: { tone: 'warning', icon: Percent },
  upcoming: { tone: 'neutral' },
};

export const LEGEND_STATES: CellState[] = [
  'confirmed',
  'submitted',
  'due',
  'partial',
  'rejected',
  'overdue',
];

export function getStateLabelKey(state: CellState): TranslationKey {
  return state === 'partial' || state === 'upcoming'
    ? `ledger.state.${state}`
    : `components.state.${state}`;
}
