package mail_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/config"
	"pentad/server/internal/mail"
	"pentad/server/internal/testnet"
)

func sendMessage(t *testing.T, server *testnet.SMTPServer, tlsMode string, message mail.Message) error {
	address := netip.MustParseAddrPort(server.Address)

	sender, err := mail.NewSMTPSender(config.SMTP{
		SMTPHost: address.Addr().String(),
		SMTPPort: address.Port(),
		SMTPTLS:  tlsMode,
		MailFrom: "Pentad <no-reply@pentad.example>",
	})
	require.NoError(t, err)

	return sender.Send(t.Context(), message)
}

func TestSendDeliversCyrillicMessage(t *testing.T) {
	t.Parallel()

	server := testnet.StartSMTPServer(t)
	message := mail.Message{To: "olga@example.com", Subject: "Код для входа", Body: "Ваш код: 123456.\n"}

	require.NoError(t, sendMessage(t, server, "none", message))

	assert.Equal(t, []testnet.ReceivedMail{{
		From:    `"Pentad" <no-reply@pentad.example>`,
		To:      "<olga@example.com>",
		Subject: message.Subject,
		Body:    message.Body,
	}}, server.ListMessages())
}

func TestSendNeverFallsBackToPlainText(t *testing.T) {
	t.Parallel()

	serverWithoutTLS := testnet.StartSMTPServer(t)

	for _, tlsMode := range []string{"starttls", "implicit"} {
		require.Error(t, sendMessage(t, serverWithoutTLS, tlsMode, mail.Message{To: "olga@example.com"}), tlsMode)
	}

	assert.Empty(t, serverWithoutTLS.ListMessages())
}

func TestSendErrorHoldsNoAddress(t *testing.T) {
	t.Parallel()

	err := sendMessage(t, testnet.StartSMTPServer(t), "none", mail.Message{To: testnet.RejectedRecipient})

	require.ErrorContains(t, err, "no such mailbox")
	assert.NotContains(t, err.Error(), testnet.RejectedRecipient)
}
