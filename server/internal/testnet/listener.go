// Package testnet provides network peers that a test starts on the loopback interface.
package testnet

import (
	"context"
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// listen calls handle in a new goroutine for each connection until the test ends, and returns the address.
func listen(t testing.TB, handle func(net.Conn)) string {
	t.Helper()

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())

	t.Cleanup(func() {
		cancel()

		_ = listener.Close()
	})

	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}

			context.AfterFunc(ctx, func() { _ = connection.Close() })

			go func() {
				defer connection.Close()

				handle(connection)
			}()
		}
	}()

	return listener.Addr().String()
}
