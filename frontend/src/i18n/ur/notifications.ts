import type { Messages } from '../en';

export const notifications: Messages['notifications'] = {
  title: 'اطلاعات',
  markAllRead: 'سب پڑھ لیں',
  unread: 'نئی',
  channelName: 'یاد دہانیاں اور اطلاعات',
  body: '%{committeeName}: %{detail}',
  scheduledBody: '%{committeeName}: %{detail} اگر ادائیگی ہو چکی ہے تو اسے نظر انداز کر دیں۔',
  empty: {
    title: 'ابھی کوئی اطلاع نہیں',
    message: 'یاد دہانیاں، نئی رسیدیں اور آپ کی کمیٹیوں کی خبریں یہاں آئیں گی۔',
  },
  reason: 'وجہ: %{reason}',
  possessive: { user: 'آپ کی', member: '%{name} کی' },
  kinds: {
    payment_reminder: {
      title: '%{amount} کی قسط، آخری تاریخ %{dueDate}',
      detail: 'باری %{roundNumber} کے لیے آپ کی قسط۔',
    },
    payment_overdue: {
      title: '%{amount} کی قسط میں دیر ہو گئی ہے',
      detail: 'باری %{roundNumber} کی آخری تاریخ %{dueDate} تھی۔',
    },
    join_requested: {
      title: '%{memberName} کی شمولیت کی درخواست',
      detail: 'دعوتی کوڈ استعمال کیا ہے۔',
    },
    claim_requested: {
      title: '%{memberName} کی شمولیت کی درخواست',
      detail: '%{previousName} والا کوڈ استعمال کیا ہے۔',
    },
    join_approved: {
      title: 'کمیٹی میں خوش آمدید',
      detail: '%{actorName} نے آپ کی درخواست منظور کر لی۔',
    },
    join_declined: {
      title: 'آپ کی درخواست منظور نہیں ہوئی',
      detail: 'کوئی سوال ہو تو %{actorName} سے پوچھ لیں۔',
    },
    member_removed: {
      title: '%{actorName} نے آپ کا نام نکال دیا',
      detail: 'اب آپ اس کمیٹی میں شامل نہیں ہیں۔',
    },
    slot_unlinked: {
      title: '%{actorName} نے آپ کا اکاؤنٹ کمیٹی سے الگ کر دیا',
      detail: 'اب یہ کمیٹی آپ کے پاس نہیں کھلے گی۔',
    },
    role_changed: {
      title: '%{actorName} نے آپ کو منتظم بنا دیا',
      detail: 'اب آپ کو رسیدیں جانچنے اور کمیٹی دینے کا اختیار ہے۔',
    },
    admin_demoted: { title: 'اب آپ منتظم نہیں ہیں', detail: '%{actorName} نے آپ کو ممبر بنا دیا۔' },
    payer_changed: {
      title: 'اب %{memberName} کی قسط %{payerName} کے ذمے ہے',
      detail: 'اس کی یاد دہانیاں بھی انہی کو ملیں گی۔',
    },
    payer_cleared: {
      title: 'اب %{memberName} کی قسط آپ کے ذمے نہیں',
      detail: 'یہ تبدیلی %{actorName} نے کی ہے۔',
    },
    committee_started: {
      title: 'کمیٹی شروع ہو گئی',
      detail: '%{amount} کی پہلی قسط %{dueDate} تک دینی ہے۔',
    },
    committee_completed: { title: 'کمیٹی مکمل ہو گئی', detail: 'سب کو اپنی باری مل چکی ہے۔' },
    committee_cancelled: {
      title: '%{actorName} نے کمیٹی منسوخ کر دی',
      detail: 'اس کا پچھلا حساب اب بھی دیکھا جا سکتا ہے۔',
    },
    terms_changed: {
      title: '%{actorName} نے شرائط بدل دیں',
      detail: 'نئی شرائط کے لیے کمیٹی کھولیں۔',
    },
    payment_instructions_changed: {
      title: '%{actorName} نے ادائیگی کی تفصیل بدل دی',
      detail: 'رقم بھیجنے سے پہلے نئی تفصیل دیکھ لیں۔',
    },
    payment_submitted: {
      title: '%{memberName} کی رسید آئی ہے',
      detail: 'باری %{roundNumber} کے لیے %{amount}۔',
    },
    payment_confirmed: {
      title: '%{actorName} نے %{amount} کی تصدیق کر دی',
      detail: 'باری %{roundNumber} میں %{possessive} ادائیگی۔',
    },
    payment_rejected: {
      title: '%{actorName} نے رسید مسترد کر دی',
      detail: 'باری %{roundNumber} میں %{possessive} ادائیگی۔',
    },
    payment_reversed: {
      title: '%{actorName} نے %{amount} کی تصدیق واپس لے لی',
      detail: 'باری %{roundNumber} میں %{possessive} ادائیگی۔',
    },
    cash_recorded: {
      title: '%{actorName} نے %{amount} نقد وصول کیے',
      detail: 'باری %{roundNumber} میں %{possessive} ادائیگی۔',
    },
    payment_covered: {
      title: '%{creditorName} نے %{amount} ادھار دیے',
      detail: 'باری %{roundNumber} کی یہ رقم %{memberName} کے ذمے ہے۔',
    },
    debt_settled: {
      title: '%{amount} کا ادھار واپس ہو گیا',
      detail: '%{memberName} نے %{creditorName} کو رقم لوٹا دی۔',
    },
    round_ready: {
      title: 'باری %{roundNumber} کی سب قسطیں آ گئیں',
      detail: '%{memberName} کے لیے %{amount} کی کل رقم تیار ہے۔',
    },
    payout_recorded: {
      title: '%{memberName} کو کمیٹی دے دی گئی',
      detail: 'باری %{roundNumber} کے %{amount} ادا ہو گئے۔',
    },
    own_payout_recorded: {
      title: 'آپ کو کمیٹی دے دی گئی',
      detail: 'سب کو بتائیں کہ باری %{roundNumber} کی رقم آپ کو ملی یا نہیں۔',
    },
    payout_acknowledged: {
      title: '%{memberName} کو رقم مل گئی',
      detail: 'باری %{roundNumber} کے %{amount}۔',
    },
    payout_disputed: {
      title: '%{memberName} کو رقم نہیں ملی',
      detail: 'باری %{roundNumber} کے %{amount} کی ادائیگی دوبارہ دیکھ لیں۔',
    },
  },
};
