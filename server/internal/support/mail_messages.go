package support

import (
	"fmt"

	"pentad/server/internal/mail"
	"pentad/server/internal/model"
)

const englishReplyBody = `A consultant has replied to your question.

To read the reply, open Pentad and go to Support, then My questions.
`

const russianReplyBody = `Консультант ответил на ваш вопрос.

Чтобы прочитать ответ, откройте Pentad и перейдите в раздел «Поддержка», затем «Мои вопросы».
`

const englishDigestBody = `Questions waiting for a reply: %d.

Open Pentad and go to Support. The question that has waited longest is at the top.
`

const russianDigestBody = `Вопросов, ожидающих ответа: %d.

Откройте Pentad и перейдите в раздел «Поддержка». Первым показан вопрос, который ждёт дольше всех.
`

// buildReplyNotice quotes neither the question nor the reply, since others may read a work mailbox.
func buildReplyNotice(user model.User) mail.Message {
	subject, body := "A reply is waiting in Pentad", englishReplyBody
	if user.Language == model.LanguageRussian {
		subject, body = "В Pentad вас ждёт ответ", russianReplyBody
	}

	return mail.Message{To: user.Email, Subject: subject, Body: body}
}

func buildInboxDigest(consultant model.User, openCount int64) mail.Message {
	subject, body := "Open questions in Pentad: %d", englishDigestBody
	if consultant.Language == model.LanguageRussian {
		subject, body = "Открытых вопросов в Pentad: %d", russianDigestBody
	}

	return mail.Message{
		To:      consultant.Email,
		Subject: fmt.Sprintf(subject, openCount),
		Body:    fmt.Sprintf(body, openCount),
	}
}
