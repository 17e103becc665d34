import type { Messages } from '../en';

export const auth: Messages['auth'] = {
  signIn: {
    yourTurn: 'آپ کی باری',
    slogan: { firstLine: 'مل کر بچت کریں', secondLine: 'اپنی باری پائیں' },
    invite: { firstLine: 'کمیٹی کی دعوت آئی ہے', secondLine: 'پہلے سائن اِن کریں' },
    channel: 'سائن اِن کا طریقہ',
    sms: { name: 'فون', label: 'فون نمبر', invalid: 'اپنا پورا موبائل نمبر لکھیں' },
    email: {
      name: 'ای میل',
      label: 'ای میل ایڈریس',
      invalid: 'پورا ای میل ایڈریس لکھیں، جیسے name@example.com',
    },
    sendCode: 'کوڈ بھیجیں',
    assurance: 'باری صرف حساب رکھتی ہے، آپ کی رقم کبھی نہیں۔',
  },
  code: {
    title: 'کوڈ لکھیں',
    checkEmail: 'اپنی ای میل دیکھیں',
    checkMessages: 'اپنے میسج دیکھیں',
    sentTo: 'ہم نے 6 ہندسوں کا کوڈ یہاں بھیجا ہے\n%{address}',
    label: 'سائن اِن کوڈ',
    incomplete: 'پورے 6 ہندسے لکھیں',
    resendIn: {
      one: 'نیا کوڈ 1 سیکنڈ بعد منگوایا جا سکتا ہے',
      other: 'نیا کوڈ %{count} سیکنڈ بعد منگوایا جا سکتا ہے',
    },
    resend: 'نیا کوڈ بھیجیں',
    resent: 'نیا کوڈ بھیج دیا گیا ہے',
  },
  setup: { title: 'آپ کی پروفائل', heading: 'آپ کا نام کیا ہے؟' },
};
