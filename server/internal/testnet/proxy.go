package testnet

import (
	"cmp"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

var defaultPorts = map[string]string{"postgres": "5432", "redis": "6379"}

// Proxy forwards TCP connections, so that a test can simulate an outage without stopping a shared service.
type Proxy struct {
	Address string

	target      string
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartProxy starts a proxy to the address target.
func StartProxy(t testing.TB, target string) *Proxy {
	t.Helper()

	proxy := &Proxy{target: target}
	proxy.Address = listen(t, proxy.forward)

	return proxy
}

// StartURLProxy starts a proxy to the host and port of serviceURL, and returns the URL that goes through it.
func StartURLProxy(t testing.TB, serviceURL string) (*Proxy, string) {
	t.Helper()

	address, err := url.Parse(serviceURL)
	require.NoError(t, err)

	port := cmp.Or(address.Port(), defaultPorts[address.Scheme])
	proxy := StartProxy(t, net.JoinHostPort(address.Hostname(), port))
	address.Host = proxy.Address

	return proxy, address.String()
}

// StartOutage closes every open connection, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()

	for _, connection := range p.connections {
		_ = connection.Close()
	}

	p.connections = nil
	p.isDown = true
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()

	p.isDown = false
}

func (p *Proxy) forward(client net.Conn) {
	if !p.trackConnection(client) {
		return
	}

	service, err := net.Dial("tcp", p.target)
	if err != nil {
		return
	}

	go func() {
		defer service.Close()

		_, _ = io.Copy(service, client)
	}()

	_, _ = io.Copy(client, service)
}

// trackConnection returns false during an outage.
func (p *Proxy) trackConnection(connection net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()

	if !p.isDown {
		p.connections = append(p.connections, connection)
	}

	return !p.isDown
}
