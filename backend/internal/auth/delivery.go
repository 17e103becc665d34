package auth

import (
	"context"
	"fmt"
	"strings"

	"baari/internal/domain"
)

// messageTemplates holds one language's texts. Each body has one %s, for the code.
type messageTemplates struct {
	mailSubject string
	mailBody    string
	// smsBody fits one segment: 160 characters in English, 70 in Urdu.
	smsBody string
}

var templatesByLocale = map[domain.Locale]messageTemplates{
	domain.LocaleEnglish: {
		mailSubject: "Your Baari sign-in code",
		mailBody: "Your Baari sign-in code is:\n\n%s\n\n" +
			"It works once, for 10 minutes. Do not share it with anyone, not even your committee's admin.\n\n" +
			"If you did not ask for it, you can ignore this e-mail.\n",
		smsBody: "%s is your Baari sign-in code. It works for 10 minutes. Do not share it with anyone.",
	},
	domain.LocaleUrdu: {
		mailSubject: "باری میں سائن اِن کا کوڈ",
		mailBody: "باری میں سائن اِن کے لیے آپ کا کوڈ یہ ہے:\n\n%s\n\n" +
			"یہ کوڈ 10 منٹ کے اندر صرف ایک بار چلے گا۔ یہ کسی کو نہ بتائیں، کمیٹی کے منتظم کو بھی نہیں۔\n\n" +
			"اگر آپ نے کوڈ نہیں منگوایا تو اس ای میل کو نظر انداز کر دیں۔\n",
		smsBody: "باری کا کوڈ %s ہے۔ یہ 10 منٹ تک چلے گا۔ کسی کو نہ بتائیں۔",
	},
}

var errDeliveryFailed = domain.NewError(domain.CodeDeliveryFailed, "the sign-in code could not be delivered")

func (s *Service) deliverCode(ctx context.Context, address Address, locale domain.Locale, code string) error {
	templates := templatesByLocale[locale]
	var err error
	if address.Channel == ChannelSMS {
		err = s.config.SMSSender.SendSMS(ctx, address.Value, fmt.Sprintf(templates.smsBody, code))
	} else {
		err = s.config.MailSender.SendMail(ctx, address.Value, templates.mailSubject, fmt.Sprintf(templates.mailBody, code))
	}
	if err == nil {
		return nil
	}
	// The cause is logged, and an SMTP server's refusal often quotes the recipient.
	cause := strings.NewReplacer(address.Value, "[address]", code, "[code]").Replace(err.Error())
	return fmt.Errorf("%w: %s", errDeliveryFailed, cause)
}
