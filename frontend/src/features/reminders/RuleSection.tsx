import Pencil from 'lucide-react-native/icons/pencil';

import type { ReminderRule, ReminderScope } from '../../api';
import {
  Badge,
  Card,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  SectionLabel,
  SwitchRow,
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
  const { formatTimeOfDay } = useFormatters();
  const updateRule = useUpdateRuleMutation(rule);
  const offset = formatOffset(rule.offsetDays, t);
  const time = formatTimeOfDay(rule.timeOfDay);

  if (!onEdit) {
    return (
      <ListRow
        title={offset}
        subtitle={time}
        trailing={!rule.enabled && <Badge label={t('reminders.off')} />}
      />
    );
  }

  return (
    <Row>
      <Column fill>
        <SwitchRow
          label={offset}
          description={time}
          value={updateRule.isPending ? Boolean(updateRule.variables.enabled) : rule.enabled}
          onChange={(enabled) => updateRule.mutate({ enabled })}
        />
      </Column>
      <IconButton
        icon={Pencil}
        color="textMuted"
        label={t('reminders.editRule', { offset, time })}
        onPress={() => onEdit(rule)}
      />
    </Row>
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
