import { createFormatters, createTranslator, type Locale } from '../../i18n';
import { en, type Messages } from '../../i18n/en';
import type { LocalNotification, NotificationData } from '../../services';

/** A notification kind, split further where the payload changes its meaning. */
export type NotificationVariant = keyof Messages['notifications']['kinds'];

type NotificationSource = NotificationData & { isAboutUser?: boolean };

/** False for a kind that the server gained after this version of the app was released. */
export function hasKnownKind({ kind }: NotificationData): boolean {
  return kind in en.notifications.kinds;
}

export function getNotificationVariant({
  kind,
  payload,
  isAboutUser,
}: NotificationSource): NotificationVariant {
  if (kind === 'payout_recorded' && isAboutUser) return 'own_payout_recorded';
  if (kind === 'join_requested' && payload.previousName) return 'claim_requested';
  if (kind === 'role_changed' && payload.role === 'member') return 'admin_demoted';
  if (kind === 'payer_changed' && !payload.payerName) return 'payer_cleared';
  if (kind === 'payout_acknowledged' && !payload.received) return 'payout_disputed';
  return kind;
}

export function getNotificationText(notification: NotificationSource, locale: Locale) {
  const t = createTranslator(locale);
  const { formatDate, formatMoney } = createFormatters(locale);
  const { payload, isAboutUser } = notification;
  const variant = getNotificationVariant(notification);
  const values = {
    actorName: payload.actorName,
    memberName: payload.memberName,
    possessive: t(`notifications.possessive.${isAboutUser ? 'user' : 'member'}`, {
      name: payload.memberName,
    }),
    previousName: payload.previousName,
    payerName: payload.payerName,
    creditorName: payload.creditorName,
    roundNumber: payload.roundNumber,
    amount: formatMoney(payload.amountMinor ?? 0, payload.currency),
    dueDate: payload.dueDate && formatDate(payload.dueDate),
  };

  const details = [t(`notifications.kinds.${variant}.detail`, values)];
  if (payload.reason) details.push(t('notifications.reason', { reason: payload.reason }));
  return { title: t(`notifications.kinds.${variant}.title`, values), detail: details.join(' ') };
}

export function createLocalNotification(
  {
    id,
    kind,
    committeeId,
    payload,
    scheduledAt,
    isAboutUser,
  }: NotificationSource & { scheduledAt?: string },
  locale: Locale,
): LocalNotification {
  const t = createTranslator(locale);
  const data = { id, kind, committeeId, payload };
  const { title, detail } = getNotificationText({ ...data, isAboutUser }, locale);
  // A scheduled reminder cannot know of cash that is recorded while the app is closed.
  const bodyKey = scheduledAt ? 'notifications.scheduledBody' : 'notifications.body';
  const body = t(bodyKey, { committeeName: payload.committeeName, detail });
  return { title, body, data, scheduledAt };
}
