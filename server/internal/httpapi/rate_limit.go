package httpapi

import (
	"net"
	"net/netip"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"pentad/server/internal/apperror"
)

const (
	rateLimitWindow = 10 * time.Minute
	// One IPv6 subscriber has a whole network of this prefix length.
	ipv6SubscriberBits = 64
)

// limitByAddress lets a client address make requestLimit requests at once, and as many in each rateLimitWindow.
// The counters are in this process's memory, so that sign-in works while Redis is down.
func limitByAddress(requestLimit int) echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store: middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
			Rate:      float64(requestLimit) / rateLimitWindow.Seconds(),
			Burst:     requestLimit,
			ExpiresIn: rateLimitWindow,
		}),
		IdentifierExtractor: func(c *echo.Context) (string, error) {
			return getRateLimitKey(c.RealIP()), nil
		},
		DenyHandler: func(*echo.Context, string, error) error {
			return apperror.New(apperror.RateLimited, "too many sign-in requests from this address").
				WithRetryAfter(rateLimitWindow / time.Duration(requestLimit))
		},
	})
}

func getRateLimitKey(clientAddress string) string {
	address, err := netip.ParseAddr(clientAddress)
	if err != nil || address.Unmap().Is4() {
		return clientAddress
	}

	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}

// newAddressExtractor reads X-Forwarded-For only from trustedProxies. Echo's default trusts every private range.
func newAddressExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}

	for _, proxy := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   proxy.Addr().AsSlice(),
			Mask: net.CIDRMask(proxy.Bits(), proxy.Addr().BitLen()),
		}))
	}

	return echo.ExtractIPFromXFFHeader(options...)
}
