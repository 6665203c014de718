package account

import (
	"fmt"

	"pentad/server/internal/mail"
	"pentad/server/internal/model"
)

const englishCodeBody = `Your Pentad sign-in code is %s.

It works once and expires in %d minutes. If you didn't ask for it, you can ignore this email.
`

const russianCodeBody = `Ваш код для входа в Pentad: %s.

Код одноразовый и действует %d минут. Если вы его не запрашивали, просто не обращайте внимания на это письмо.
`

func buildCodeMessage(email, code string, language model.Language) mail.Message {
	subject, body := "Your Pentad sign-in code", englishCodeBody
	if language == model.LanguageRussian {
		subject, body = "Код для входа в Pentad", russianCodeBody
	}

	return mail.Message{To: email, Subject: subject, Body: fmt.Sprintf(body, code, int(codeLifetime.Minutes()))}
}
