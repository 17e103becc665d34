import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { ReminderRule } from '../../api';
import { Button, EmptyState, QueryView, Screen, SkeletonList } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useCommitteeQuery } from '../committees/queries';
import { PermissionNotice } from './PermissionNotice';
import { useReminderRulesQuery } from './queries';
import { RemindersHero } from './RemindersHero';
import { RuleSection } from './RuleSection';
import { RuleSheet } from './RuleSheet';

const NEW_RULE_DEFAULTS = { offsetDays: -1, timeOfDay: '18:00', enabled: true };

export function RemindersScreen({ route }: ScreenProps<'Reminders'>) {
  const { committeeId } = route.params;
  const { t } = useTranslation();
  const committeeQuery = useCommitteeQuery(committeeId);
  const rulesQuery = useReminderRulesQuery(committeeId);
  const [sheetProps, setSheetProps] = useState<{ rule: ReminderRule; isNew: boolean }>();

  const committee = committeeQuery.data;
  const isAdmin = committee?.role === 'admin';
  const isOpen = committee?.status === 'draft' || committee?.status === 'active';
  const query = {
    data: committee && rulesQuery.data?.items,
    error: committeeQuery.error ?? rulesQuery.error,
    refetch: () => Promise.all([committeeQuery.refetch(), rulesQuery.refetch()]),
  };

  const editRule = (rule: ReminderRule) => setSheetProps({ rule, isNew: false });

  function addRule() {
    const scope = isAdmin ? 'committee' : 'personal';
    setSheetProps({
      rule: { ...NEW_RULE_DEFAULTS, id: createUuid(), committeeId, scope },
      isNew: true,
    });
  }

  function renderRules(rules: ReminderRule[]) {
    if (!isOpen) {
      return (
        <EmptyState
          icon={AlarmClockOff}
          tone="neutral"
          title={t('reminders.closed.title')}
          message={t('reminders.closed.message')}
        />
      );
    }
    return (
      <>
        <RemindersHero committeeId={committeeId} rules={rules} />
        <PermissionNotice />
        {isAdmin && <RuleSection scope="committee" rules={rules} onEdit={editRule} />}
        <RuleSection scope="personal" rules={rules} onEdit={editRule} />
        {!isAdmin && <RuleSection scope="committee" rules={rules} />}
        {sheetProps && (
          <RuleSheet
            {...sheetProps}
            existingRules={rules}
            isAdmin={isAdmin}
            onClose={() => setSheetProps(undefined)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('reminders.title')}
      onRefresh={query.refetch}
      footer={
        isOpen && query.data && <Button label={t('reminders.add')} icon={Plus} onPress={addRule} />
      }
    >
      <QueryView query={query} skeleton={<SkeletonList hasHero rowCount={3} />}>
        {renderRules}
      </QueryView>
    </Screen>
  );
}
