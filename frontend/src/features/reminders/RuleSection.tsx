import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';

import type { ReminderRule, ReminderScope } from '../../api';
import {
  Badge,
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  SectionLabel,
  Switch,
  Text,
} from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { useUpdateRuleMutation } from './queries';
import { compareRules, formatOffset } from './ruleOffset';

interface RuleRowProps {
  rule: ReminderRule;
  /** Absent when the user may not change the rule. */
  onEdit?: (rule: ReminderRule) => void;
}

function RuleRow({ rule, onEdit }: RuleRowProps) {
  const { t } = useTranslation();
  const { formatList, formatTimeOfDay } = useFormatters();
  const updateRule = useUpdateRuleMutation(rule);
  const offset = formatOffset(rule.offsetDays, t);
  const time = formatTimeOfDay(rule.timeOfDay);
  const isEnabled = updateRule.isPending ? Boolean(updateRule.variables.enabled) : rule.enabled;
  const rowProps = {
    title: offset,
    subtitle: time,
    leading: isEnabled ? (
      <IconTile icon={AlarmClock} />
    ) : (
      <IconTile icon={AlarmClockOff} tone="neutral" />
    ),
  };

  if (!onEdit)
    return <ListRow {...rowProps} trailing={!isEnabled && <Badge label={t('reminders.off')} />} />;

  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={t('reminders.editRule', { offset, time })}
      onPress={() => onEdit(rule)}
      action={
        <Switch
          label={formatList([offset, time])}
          value={isEnabled}
          onChange={(enabled) => updateRule.mutate({ enabled })}
        />
      }
    />
  );
}

type RuleSectionProps = Pick<RuleRowProps, 'onEdit'> & {
  scope: ReminderScope;
  rules: ReminderRule[];
};

export function RuleSection({ scope, rules, onEdit }: RuleSectionProps) {
  const { t } = useTranslation();
  const scopedRules = rules.filter((rule) => rule.scope === scope).sort(compareRules);

  return (
    <>
      <SectionLabel title={t(`reminders.scope.${scope}`)} />
      {scopedRules.length === 0 ? (
        <Card>
          <Text variant="caption" color="textMuted">
            {t(`reminders.empty.${scope}`)}
          </Text>
        </Card>
      ) : (
        <Column gap="sm">
          <ListGroup>
            {scopedRules.map((rule) => (
              <RuleRow key={rule.id} rule={rule} onEdit={onEdit} />
            ))}
          </ListGroup>
          <Text variant="small" color="textMuted">
            {t(`reminders.scopeHint.${scope}`)}
          </Text>
        </Column>
      )}
    </>
  );
}
