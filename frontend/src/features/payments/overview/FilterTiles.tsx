import type { ContributionFilter } from '../../../api';
import { Card, Icon, playHaptic, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStyles, spacing } from '../../../theme';
import { FILTER_ICONS } from './filters';
import type { Overview } from './useOverview';

interface FilterTilesProps {
  overviews: Record<ContributionFilter, Overview>;
  value: ContributionFilter;
  onChange: (filter: ContributionFilter) => void;
}

/** Selects a list, and shows how many items each one has. */
export function FilterTiles({ overviews, value, onChange }: FilterTilesProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('payments.tab.filter')}>
      {Object.values(overviews).map(({ filter, query, items }) => {
        const isSelected = filter === value;
        const color = isSelected ? 'brand' : 'textMuted';
        const label = t(`payments.tab.${filter}.label`);
        const itemCount = query.data && items.length;
        return (
          <Card
            key={filter}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              query.data ? t('payments.tab.filterWithCount', { label, itemCount }) : label
            }
            onPress={() => {
              playHaptic('selection');
              onChange(filter);
            }}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Row justify="space-between">
              <Text variant="title" color={isSelected ? 'brand' : 'text'}>
                {itemCount ?? '–'}
              </Text>
              <Icon icon={FILTER_ICONS[filter]} color={color} size={18} />
            </Row>
            <Text variant="captionStrong" color={color}>
              {label}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: 10,
    borderWidth: 1.5,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.brandTint },
}));
