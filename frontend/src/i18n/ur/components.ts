import type { Messages } from '../en';

export const components: Messages['components'] = {
  loading: 'لوڈ ہو رہا ہے',
  loadFailed: 'یہ لوڈ نہیں ہو سکا',
  notNow: 'ابھی نہیں',
  currency: 'کرنسی: %{currency}',
  increase: '%{label} بڑھائیں',
  decrease: '%{label} کم کریں',
  tabWithBadge: '%{label}، %{badgeCount} نئی',
  state: {
    due: 'واجب الادا',
    submitted: 'رسید بھیج دی',
    confirmed: 'تصدیق شدہ',
    rejected: 'مسترد',
    overdue: 'تاریخ گزر گئی',
    queued: 'بھیجنا باقی',
  },
  offline: {
    banner: 'آپ آف لائن ہیں۔',
    bannerWithTime: 'آپ آف لائن ہیں۔ آخری اپ ڈیٹ: %{time}',
    uncachedTitle: 'انٹرنیٹ نہیں ہے',
    uncachedMessage: 'یہ ابھی آپ کے فون میں محفوظ نہیں۔ دیکھنے کے لیے انٹرنیٹ چلائیں۔',
  },
  reason: { label: 'وجہ', required: 'وجہ لکھیں' },
  discard: {
    title: 'محفوظ کیے بغیر جائیں؟',
    message: 'جو کچھ آپ نے یہاں لکھا ہے وہ مٹ جائے گا۔',
    confirm: 'مٹا دیں',
    cancel: 'لکھنا جاری رکھیں',
  },
  phone: {
    callingCode: 'ملک کا کوڈ',
    otherCountry: 'کسی اور ملک کے لیے پورا نمبر + سے شروع کر کے لکھیں۔',
    countries: {
      PK: 'پاکستان',
      AE: 'متحدہ عرب امارات',
      SA: 'سعودی عرب',
      GB: 'برطانیہ',
      US: 'امریکہ اور کینیڈا',
      OM: 'عمان',
      QA: 'قطر',
      KW: 'کویت',
      BH: 'بحرین',
      AU: 'آسٹریلیا',
      IN: 'بھارت',
    },
  },
};
