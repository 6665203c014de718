// Package mail sends plain-text email over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"regexp"
	"time"

	gomail "github.com/wneessen/go-mail"

	"pentad/server/internal/config"
)

// sendTimeout is under the app's request timeout of 15 s, so that the app receives the error of a failed send.
const sendTimeout = 8 * time.Second

var addressPattern = regexp.MustCompile(`\S+@\S+`)

// Message is one email to one bare address.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is the Sender that production uses. It opens one connection for each message.
type SMTPSender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPSender validates settings. It does not connect.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(settings.MailFrom); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}

	if settings.SMTPPort == 0 {
		return nil, errors.New("SMTP_PORT must not be 0")
	}

	options := []gomail.Option{gomail.WithPort(int(settings.SMTPPort)), gomail.WithTimeout(sendTimeout)}

	switch settings.SMTPTLS {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", settings.SMTPTLS)
	}

	if settings.SMTPUsername != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.SMTPUsername),
			gomail.WithPassword(settings.SMTPPassword),
		)
	}

	return &SMTPSender{host: settings.SMTPHost, from: settings.MailFrom, options: options}, nil
}

// Send implements Sender. Its error holds no email address, so it can be logged.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	if err := s.deliver(ctx, message); err != nil {
		return fmt.Errorf("send mail: %s", addressPattern.ReplaceAllString(err.Error(), "[address]"))
	}

	return nil
}

func (s *SMTPSender) deliver(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	if err := errors.Join(email.From(s.from), email.To(message.To)); err != nil {
		return err
	}

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return err
	}

	return client.DialAndSendWithContext(ctx, email)
}
