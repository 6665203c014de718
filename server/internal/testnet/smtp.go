package testnet

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"net/textproto"
	"slices"
	"strings"
	"sync"
	"testing"
)

// RejectedRecipient is the one address that an SMTPServer refuses.
const RejectedRecipient = "rejected@example.com"

// ReceivedMail is a decoded message.
type ReceivedMail struct {
	From    string
	To      string
	Subject string
	Body    string
}

// SMTPServer accepts mail without TLS or authentication, and keeps it.
type SMTPServer struct {
	Address string

	mutex    sync.Mutex
	messages []ReceivedMail
}

// StartSMTPServer starts a server that runs until the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()

	server := &SMTPServer{}
	server.Address = listen(t, server.serveConnection)

	return server
}

// ListMessages returns the accepted messages, oldest first.
func (s *SMTPServer) ListMessages() []ReceivedMail {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	return slices.Clone(s.messages)
}

func (s *SMTPServer) serveConnection(connection net.Conn) {
	session := textproto.NewConn(connection)

	for reply := "220 ready"; session.PrintfLine("%s", reply) == nil; {
		command, err := session.ReadLine()
		if err != nil {
			return
		}

		switch {
		case command == "QUIT":
			reply = "221 closing"
		case strings.Contains(command, RejectedRecipient):
			reply = "550 <" + RejectedRecipient + ">: no such mailbox"
		case command == "DATA" && s.receiveMessage(session) != nil:
			reply = "554 malformed message"
		default:
			reply = "250 ok"
		}
	}
}

func (s *SMTPServer) receiveMessage(session *textproto.Conn) error {
	if err := session.PrintfLine("354 send the message"); err != nil {
		return err
	}

	content, err := session.ReadDotBytes()
	if err != nil {
		return err
	}

	message, err := decodeMessage(content)
	if err != nil {
		return err
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()

	s.messages = append(s.messages, message)

	return nil
}

func decodeMessage(content []byte) (ReceivedMail, error) {
	message, err := mail.ReadMessage(bytes.NewReader(content))
	if err != nil {
		return ReceivedMail{}, err
	}

	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return ReceivedMail{}, err
	}

	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))

	return ReceivedMail{
		From:    message.Header.Get("From"),
		To:      message.Header.Get("To"),
		Subject: subject,
		Body:    string(body),
	}, err
}
