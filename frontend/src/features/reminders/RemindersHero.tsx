import { View } from 'react-native';

import type { ReminderRule } from '../../api';
import { Column, HeroCard, Row, Text, useIsCompact } from '../../components';
import { toCalendarDate, useFormatters, useTranslation } from '../../i18n';
import { createStyles, radius } from '../../theme';
import { MAX_OFFSET_DAYS } from './ruleOffset';
import { isFutureReminder, useOutstandingReminders } from './useOutstandingReminders';

const OFFSETS = Array.from(
  { length: MAX_OFFSET_DAYS * 2 + 1 },
  (_, index) => index - MAX_OFFSET_DAYS,
);

/** One tick for each day around the due date, taller on the days that have a reminder. */
function RuleTimeline({ activeOffsets }: { activeOffsets: number[] }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Column gap="xs" aria-hidden>
      <Row gap="none" justify="space-between" style={styles.ticks}>
        {OFFSETS.map((offset) => (
          <View
            key={offset}
            style={[
              styles.tick,
              activeOffsets.includes(offset) && styles.activeTick,
              offset === 0 && styles.dueTick,
            ]}
          />
        ))}
      </Row>
      <Row align="flex-start">
        <Column fill align="flex-start">
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t('reminders.timeline.weekBefore')}
          </Text>
        </Column>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
          {t('reminders.timeline.dueDay')}
        </Text>
        <Column fill align="flex-end">
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t('reminders.timeline.weekAfter')}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

export function RemindersHero({
  committeeId,
  rules,
}: {
  committeeId: string;
  rules: ReminderRule[];
}) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatTime } = useFormatters();
  const isCompact = useIsCompact();
  const next = useOutstandingReminders()?.find(
    (reminder) => reminder.committeeId === committeeId && isFutureReminder(reminder),
  );
  const activeOffsets = rules.filter((rule) => rule.enabled).map((rule) => rule.offsetDays);

  const text = next
    ? {
        label: t('reminders.next.label'),
        title: t('reminders.next.dayAndTime', {
          day: formatDay(toCalendarDate(next.scheduledAt)),
          time: formatTime(next.scheduledAt),
        }),
        detail: t('reminders.next.detail', {
          amount: formatMoney(next.payload.amountMinor ?? 0, next.payload.currency),
          roundNumber: next.payload.roundNumber,
        }),
      }
    : {
        label: t('reminders.summary.label'),
        title: t('reminders.summary.title', { count: activeOffsets.length }),
        detail: t('reminders.summary.detail'),
      };

  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="label">{text.label}</Text>
        <Text variant={isCompact ? 'title' : 'headline'}>{text.title}</Text>
        <Text variant="caption" color="textMuted">
          {text.detail}
        </Text>
      </Column>
      <RuleTimeline activeOffsets={activeOffsets} />
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ticks: { height: 26 },
  tick: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.progressTrack },
  activeTick: { height: 26, backgroundColor: colors.progress },
  dueTick: { backgroundColor: colors.gold },
}));
