import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';

import { Card, Column, EmptyState, GradientFill, IconTile, ListRow } from '../../components';
import { useTranslation } from '../../i18n';
import { radius, shadows, ThemeOverride } from '../../theme';
import { useAddCommitteeActions } from '../committees/useAddCommitteeActions';

export function NoCommittees() {
  const { t } = useTranslation();
  const actions = useAddCommitteeActions();

  return (
    <Column gap="md">
      <EmptyState
        icon={UsersRound}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
      />
      {actions.map(({ icon, label, description, onPress }, index) => {
        const isPrimary = index === 0;
        return (
          <Card
            key={label}
            aria-label={label}
            accessibilityHint={description}
            onPress={onPress}
            style={[styles.action, isPrimary && styles.primaryAction]}
          >
            {isPrimary && <GradientFill name="hero" style={styles.gradient} />}
            <ThemeOverride value={isPrimary ? 'hero' : null}>
              <ListRow
                leading={<IconTile icon={icon} />}
                title={label}
                subtitle={description}
                hasChevron
              />
            </ThemeOverride>
          </Card>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { paddingVertical: 3, paddingHorizontal: 14 },
  primaryAction: { borderWidth: 0, boxShadow: shadows.primary },
  gradient: { borderRadius: radius.card },
});
