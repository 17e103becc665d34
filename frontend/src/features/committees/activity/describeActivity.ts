import type { ActivityEntry, EventPayload } from '../../../api';
import type { Formatters, TranslationKey, Translator } from '../../../i18n';
import { activity } from '../../../i18n/en/activity';

type Description = { sentence: string; details: string[] };

function isKnownField(field: string): field is keyof typeof activity.fields {
  return field in activity.fields;
}

function getSentenceKey({ kind, payload }: ActivityEntry): TranslationKey {
  const isAboutActor = payload.actorMembershipId === payload.membershipId;
  switch (kind) {
    case 'role_changed':
      if (payload.role === 'admin') return 'activity.kinds.role_changed';
      return isAboutActor ? 'activity.variants.steppedDown' : 'activity.variants.demoted';
    case 'payer_changed':
      return payload.payerName ? 'activity.kinds.payer_changed' : 'activity.variants.payerCleared';
    case 'payment_submitted':
      return isAboutActor
        ? 'activity.kinds.payment_submitted'
        : 'activity.variants.submittedOnBehalf';
    case 'cash_recorded':
      return isAboutActor && payload.selfConfirmed
        ? 'activity.variants.ownCash'
        : 'activity.kinds.cash_recorded';
    case 'payout_acknowledged':
      return payload.received
        ? 'activity.kinds.payout_acknowledged'
        : 'activity.variants.notReceived';
    default:
      // A newer server can record a kind that this build has no sentence for.
      return kind in activity.kinds ? `activity.kinds.${kind}` : 'activity.variants.unknown';
  }
}

function getDetails(payload: EventPayload, t: Translator, { formatList }: Formatters): string[] {
  const { reason, selfConfirmed, order = [], pinnedNames = [] } = payload;
  const details: string[] = [];
  if (reason) details.push(t('activity.reason', { reason }));
  if (selfConfirmed) details.push(t('activity.selfConfirmed'));
  if (order.length > 0) details.push(t('activity.order', { names: formatList(order) }));
  if (pinnedNames.length > 0)
    details.push(t('activity.pinned', { names: formatList(pinnedNames) }));
  return details;
}

export function describeActivity(
  entry: ActivityEntry,
  t: Translator,
  formatters: Formatters,
): Description {
  const { payload } = entry;
  const changedFields = (payload.changedFields ?? []).filter(isKnownField);
  const sentence = t(getSentenceKey(entry), {
    actor: payload.actorName,
    member: payload.memberName,
    previousName: payload.previousName,
    payer: payload.payerName,
    creditor: payload.creditorName,
    round: payload.roundNumber,
    amount: formatters.formatMoney(payload.amountMinor ?? 0, payload.currency),
    fields: formatters.formatList(changedFields.map((field) => t(`activity.fields.${field}`))),
  });
  return { sentence, details: getDetails(payload, t, formatters) };
}
