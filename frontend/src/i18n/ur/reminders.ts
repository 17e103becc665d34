import type { Messages } from '../en';

export const reminders: Messages['reminders'] = {
  title: 'یاد دہانیاں',
  add: 'یاد دہانی لگائیں',
  edit: 'یاد دہانی بدلیں',
  editRule: '%{offset}، %{time} کی یاد دہانی بدلیں',
  delete: 'یاد دہانی ہٹائیں',
  saved: 'یاد دہانی لگ گئی',
  deleted: 'یاد دہانی ہٹا دی گئی',
  off: 'بند',
  closed: { title: 'اب یاد دہانی نہیں آئے گی', message: 'یہ کمیٹی ختم ہو چکی ہے۔' },
  next: {
    label: 'آپ کی اگلی یاد دہانی',
    dayAndTime: '%{day}، %{time}',
    detail: 'باری %{roundNumber} کے لیے %{amount}',
  },
  summary: {
    label: 'ہر باری میں',
    title: { one: '1 یاد دہانی', other: '%{count} یاد دہانیاں' },
    detail: 'یاد دہانی تبھی آتی ہے جب آپ کی کوئی قسط باقی ہو۔',
  },
  timeline: { weekBefore: 'ہفتہ پہلے', dueDay: 'آخری تاریخ', weekAfter: 'ہفتہ بعد' },
  offset: {
    before: { one: '1 دن پہلے', other: '%{count} دن پہلے' },
    on: 'آخری تاریخ کے دن',
    after: { one: '1 دن بعد', other: '%{count} دن بعد' },
  },
  scope: { committee: 'سب کے لیے', personal: 'صرف آپ کے لیے' },
  scopeHint: {
    committee: 'یہ منتظم کی طرف سے ہر اس ممبر کو اس کے مقامی وقت پر جاتی ہیں جس کی قسط باقی ہو۔',
    personal: 'یہ کسی اور کو نظر نہیں آتیں۔',
  },
  empty: {
    committee: 'پوری کمیٹی کے لیے کوئی یاد دہانی نہیں۔',
    personal: 'اپنی سہولت کے وقت پر اپنی یاد دہانی لگائیں۔',
  },
  form: {
    scope: 'کس کے لیے',
    timing: 'آخری تاریخ کے حساب سے',
    before: 'پہلے',
    on: 'اسی دن',
    after: 'بعد میں',
    dayCount: 'کتنے دن',
    timeOfDay: 'وقت',
    duplicate: 'اس دن اور وقت کی یاد دہانی پہلے سے لگی ہوئی ہے۔',
  },
  permission: {
    title: 'قسط کی تاریخ یاد رہے گی',
    message: 'ہر قسط سے پہلے یاد دہانی پائیں، چاہے ایپ بند ہو۔',
    allow: 'نوٹیفکیشن کی اجازت دیں',
    undetermined: 'ایپ بند ہونے پر بھی یاد دہانی کے لیے نوٹیفکیشن کی اجازت دیں۔',
    allowShort: 'اجازت دیں',
    denied: 'اس فون پر نوٹیفکیشن بند ہیں۔ یاد دہانیاں صرف اطلاعات میں نظر آئیں گی۔',
    openSettings: 'سیٹنگز',
    disabled: 'آپ کی پروفائل میں نوٹیفکیشن بند ہیں۔ یاد دہانیاں صرف اطلاعات میں نظر آئیں گی۔',
    enable: 'آن کریں',
  },
};
