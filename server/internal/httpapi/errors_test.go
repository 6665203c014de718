package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
)

func TestEveryErrorCodeOfContractHasStatus(t *testing.T) {
	t.Parallel()

	spec, err := api.LoadSpec()
	require.NoError(t, err)

	var actual []any
	for code := range statusesByCode {
		actual = append(actual, string(code))
	}

	assert.ElementsMatch(t, spec.Components.Schemas["ErrorCode"].Value.Enum, actual)
}
