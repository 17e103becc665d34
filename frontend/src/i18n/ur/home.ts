import type { Messages } from '../en';

export const home: Messages['home'] = {
  title: 'میری کمیٹیاں',
  greeting: 'سلام، %{name}',
  openProfile: 'آپ کا اکاؤنٹ',
  nothingToPay: 'ابھی آپ کے ذمے کوئی قسط نہیں۔',
  proofsQueued: { one: 'آپ کی رسید ابھی جانی باقی ہے۔', other: 'آپ کی رسیدیں ابھی جانی باقی ہیں۔' },
  paymentsFailed: 'قسطیں لوڈ نہیں ہو سکیں۔ دوبارہ کوشش کریں۔',
  morePayments: { one: '1 اور قسط باقی ہے', other: '%{count} اور قسطیں باقی ہیں' },
  nextPayment: {
    due: 'آپ کی اگلی قسط',
    overdue: 'قسط کی تاریخ گزر گئی',
    rejected: 'نئی رسید چاہیے',
    context: '%{committeeName} · %{day}',
    contextWithMember: '%{committeeName} · %{memberName} کی قسط · %{day}',
  },
  nextPayout: {
    label: 'آپ کی اگلی باری: ',
    date: '، %{date}\u00A0کو',
    delayed: '، رقم جمع ہونے پر',
  },
  card: {
    progress: {
      active: '%{total} میں سے باری %{number} · آخری تاریخ %{date}',
      draft: 'ابھی شروع نہیں ہوئی · %{total} حصے',
      completed: 'تمام %{total} باریاں ادا ہو گئیں',
      cancelled: '%{total} میں سے باری %{number} پر بند ہوئی',
    },
    status: { draft: 'تیاری میں', completed: 'مکمل', cancelled: 'منسوخ' },
    toReview: { one: '1 رسید دیکھیں', other: '%{count} رسیدیں دیکھیں' },
    requests: { one: '1 درخواست', other: '%{count} درخواستیں' },
    sending: 'رسید بھیجی جا رہی ہے',
    sendsOnReconnect: 'انٹرنیٹ آنے پر چلی جائے گی',
    proofNotSent: 'رسید نہیں گئی',
  },
  request: {
    terms: '%{amount} · %{frequency}\nمنتظم %{adminName}',
    waiting: 'منظوری کا انتظار',
    withdraw: 'واپس لیں',
    withdrawTitle: 'درخواست واپس لیں؟',
    withdrawMessage: 'بعد میں %{name} میں شامل ہونے کے لیے دعوتی کوڈ دوبارہ چاہیے ہوگا۔',
    withdrawConfirm: 'درخواست واپس لیں',
  },
  empty: {
    title: 'ابھی کوئی کمیٹی نہیں',
    message: 'نئی کمیٹی ڈالیں، یا رجسٹر پر چلتی کمیٹی یہاں لے آئیں۔',
  },
};
