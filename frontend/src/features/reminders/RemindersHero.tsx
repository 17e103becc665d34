import { View } from 'react-native';

import type { ReminderRule } from '../../api';
import { Column, HeroCard, Row, Text } from '../../components';
import { toCalendarDate, useFormatters, useTranslation } from '../../i18n';
import { createStyles, radius } from '../../theme';
import { MAX_OFFSET_DAYS } from './ruleOffset';
import { useOutstandingReminders } from './useOutstandingReminders';

const OFFSETS = Array.from(
  { length: MAX_OFFSET_DAYS * 2 + 1 },
  (_, index) => index - MAX_OFFSET_DAYS,
);

/** One tick for each day around the due date, taller on the days that have a reminder. */
function RuleTimeline({ rules }: { rules: ReminderRule[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const activeOffsets = rules.filter((rule) => rule.enabled).map((rule) => rule.offsetDays);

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
          <Text variant="small" color="textMuted">
            {t('reminders.timeline.weekBefore')}
          </Text>
        </Column>
        <Text variant="smallStrong">{t('reminders.timeline.dueDay')}</Text>
        <Column fill align="flex-end">
          <Text variant="small" color="textMuted">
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
  const next = useOutstandingReminders()?.find((reminder) => reminder.committeeId === committeeId);

  const text = next
    ? {
        title: t('reminders.next.dayAndTime', {
          day: formatDay(toCalendarDate(next.scheduledAt)),
          time: formatTime(next.scheduledAt),
        }),
        detail: t('reminders.next.detail', {
          amount: formatMoney(next.payload.amountMinor ?? 0, next.payload.currency),
          roundNumber: next.payload.roundNumber,
        }),
      }
    : { title: t('reminders.next.none'), detail: t('reminders.next.noneDetail') };

  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="label">{t('reminders.next.label')}</Text>
        <Text variant="headline">{text.title}</Text>
        <Text variant="caption" color="textMuted">
          {text.detail}
        </Text>
      </Column>
      <RuleTimeline rules={rules} />
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ticks: { height: 26 },
  tick: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.progressTrack },
  activeTick: { height: 26, backgroundColor: colors.progress },
  dueTick: { backgroundColor: colors.gold },
}));
