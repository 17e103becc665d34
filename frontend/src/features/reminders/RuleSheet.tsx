import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { ReminderRule } from '../../api';
import {
  Button,
  Column,
  ErrorNotice,
  Notice,
  Row,
  SegmentedControl,
  Sheet,
  Stepper,
  TimeField,
  useIsCompact,
  useSheetRef,
  useToast,
} from '../../components';
import { useTranslation } from '../../i18n';
import { useCreateRuleMutation, useDeleteRuleMutation, useUpdateRuleMutation } from './queries';
import { getTiming, MAX_OFFSET_DAYS, TIMING_SIGNS } from './ruleOffset';

const SCOPES = ['committee', 'personal'] as const;
const TIMINGS = ['before', 'on', 'after'] as const;

interface Props {
  /** The rule to edit, or the initial values of a new one. */
  rule: ReminderRule;
  isNew: boolean;
  existingRules: ReminderRule[];
  isAdmin: boolean;
  onClose: () => void;
}

export function RuleSheet({ rule, isNew, existingRules, isAdmin, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sheetRef, dismissSheet } = useSheetRef();
  const isCompact = useIsCompact();
  const FieldLayout = isCompact ? Column : Row;
  const createRule = useCreateRuleMutation(rule.committeeId);
  const updateRule = useUpdateRuleMutation(rule, { hasInlineError: true });
  const deleteRule = useDeleteRuleMutation(rule);
  const [scope, setScope] = useState(rule.scope);
  const [timing, setTiming] = useState(getTiming(rule.offsetDays));
  const [dayCount, setDayCount] = useState(Math.abs(rule.offsetDays) || 1);
  const [timeOfDay, setTimeOfDay] = useState(rule.timeOfDay);

  const offsetDays = TIMING_SIGNS[timing] * dayCount;
  const isDuplicate = existingRules
    .filter((other) => other.id !== rule.id && other.scope === scope)
    .some((other) => other.offsetDays === offsetDays && other.timeOfDay === timeOfDay);

  function closeWithToast(message: string) {
    dismissSheet();
    showToast(message);
  }

  function saveRule() {
    const options = { onSuccess: () => closeWithToast(t('reminders.saved')) };
    if (isNew) createRule.mutate({ ...rule, scope, offsetDays, timeOfDay }, options);
    else updateRule.mutate({ offsetDays, timeOfDay }, options);
  }

  const footer = (
    <>
      {isDuplicate && <Notice tone="warning" message={t('reminders.form.duplicate')} />}
      <ErrorNotice error={createRule.error ?? updateRule.error ?? deleteRule.error} />
      <Button
        label={t('common.save')}
        disabled={isDuplicate}
        isBusy={createRule.isPending || updateRule.isPending}
        onPress={saveRule}
      />
      {!isNew && (
        <Button
          label={t('reminders.delete')}
          icon={Trash}
          variant="dangerOutline"
          size="medium"
          isBusy={deleteRule.isPending}
          onPress={() =>
            deleteRule.mutate(undefined, {
              onSuccess: () => closeWithToast(t('reminders.deleted')),
            })
          }
        />
      )}
    </>
  );

  return (
    <Sheet
      ref={sheetRef}
      isVisible
      title={t(isNew ? 'reminders.add' : 'reminders.edit')}
      onClose={onClose}
      footer={footer}
    >
      {isNew && isAdmin && (
        <SegmentedControl
          label={t('reminders.form.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`reminders.scope.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      <SegmentedControl
        label={t('reminders.form.timing')}
        options={TIMINGS.map((value) => ({ value, label: t(`reminders.form.${value}`) }))}
        value={timing}
        onChange={setTiming}
      />
      <FieldLayout gap="md" align="stretch">
        {timing !== 'on' && (
          <Stepper
            fill={!isCompact}
            label={t('reminders.form.dayCount')}
            min={1}
            max={MAX_OFFSET_DAYS}
            value={dayCount}
            onChange={setDayCount}
          />
        )}
        <TimeField
          fill={!isCompact}
          label={t('reminders.form.timeOfDay')}
          value={timeOfDay}
          onChange={setTimeOfDay}
        />
      </FieldLayout>
    </Sheet>
  );
}
