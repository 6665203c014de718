package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

// These lists repeat the access rules on purpose: a test that read them from openapi.yaml would accept a mistake there.
var (
	publicOperations = []string{"getHealth", "getReadiness", "requestCode", "verifyCode"}
	commonOperations = []string{
		"refreshToken", "signOut", "getAccount", "deleteAccount", "listSpecialties", "listCourses", "listArticles",
		"listThreads", "listMessages", "postMessage",
	}
	recordOperations = []string{
		"putAccount", "listPeople", "putPeople", "deletePerson", "listCredits", "putCredits", "deleteCreditEntry",
		"listPlanItems", "putPlanItems", "deletePlanItem", "listReminders", "putReminders", "deleteReminder",
		"listEducationRecords", "putEducationRecords", "deleteEducationRecord", "putFile", "getFile",
	}
	importOperations     = []string{"parsePeopleImport", "parseCreditsImport"}
	consultantOperations = []string{"putArticles", "deleteArticle", "resolveThread"}

	operationsByRole = map[model.Role][]string{
		model.RoleSpecialist: slices.Concat(publicOperations, commonOperations, recordOperations),
		model.RoleHR:         slices.Concat(publicOperations, commonOperations, recordOperations, importOperations),
		model.RoleConsultant: slices.Concat(publicOperations, commonOperations, consultantOperations),
	}
)

func parseClaims(t *testing.T, token string) jwt.RegisteredClaims {
	var claims jwt.RegisteredClaims

	_, _, err := jwt.NewParser().ParseUnverified(token, &claims)
	require.NoError(t, err)

	return claims
}

func signClaims(t *testing.T, claims jwt.RegisteredClaims, method jwt.SigningMethod, key any) string {
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)

	return token
}

func assertTokenIsRefused(t *testing.T, requests []exampleRequest, client servertest.Client, code apperror.Code) {
	for _, request := range requests {
		if slices.Contains(publicOperations, request.ID) {
			continue
		}

		response := request.send(client)
		assert.Equal(t, http.StatusUnauthorized, response.Status, request.ID)
		assert.Contains(t, string(response.Body), `"code":"`+string(code)+`"`, request.ID)
	}
}

func TestEveryOperationRefusesInvalidToken(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	owner := server.CreateHR()
	requests := buildExampleRequests(t, server, owner)
	secret := []byte(servertest.JWTSecret)

	signedOut := server.SignIn(owner.Email)
	signedOut.Post("/auth/sign-out", nil).RequireNoContent()

	claims := parseClaims(t, owner.Token)
	expired, withoutExpiry, withOtherSession := claims, claims, claims
	expired.ExpiresAt = jwt.NewNumericDate(server.Clock.Now().Add(-time.Second))
	withoutExpiry.ExpiresAt = nil
	withOtherSession.ID = parseClaims(t, server.CreateHR().Token).ID

	tokens := map[string]string{
		"malformed":              "not-a-token",
		"signed out":             signedOut.Token,
		"unsigned":               signClaims(t, claims, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		"other secret":           signClaims(t, claims, jwt.SigningMethodHS256, []byte("another secret")),
		"other algorithm":        signClaims(t, claims, jwt.SigningMethodHS512, secret),
		"expired":                signClaims(t, expired, jwt.SigningMethodHS256, secret),
		"without expiry":         signClaims(t, withoutExpiry, jwt.SigningMethodHS256, secret),
		"another user's session": signClaims(t, withOtherSession, jwt.SigningMethodHS256, secret),
	}

	for name, token := range tokens {
		t.Run(name, func(t *testing.T) {
			assertTokenIsRefused(t, requests, servertest.NewClient(t, server.URL).WithToken(token), apperror.Unauthorized)
		})
	}
}

func TestEveryOperationRefusesMissingToken(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	requests := buildExampleRequests(t, server, server.CreateHR())

	assertTokenIsRefused(t, requests, server.NewClient(), apperror.Unauthorized)
}

func TestEveryOperationRefusesTokenOfDeletedAccount(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	owner := server.CreateHR()
	requests := buildExampleRequests(t, server, owner)

	deleteAccount(owner)

	assertTokenIsRefused(t, requests, owner.Client, apperror.AccountDeleted)
}

func TestEachRoleCallsOnlyItsOperations(t *testing.T) {
	t.Parallel()

	for role, expected := range operationsByRole {
		t.Run(string(role), func(t *testing.T) {
			t.Parallel()

			server := servertest.Start(t)

			var actual []string

			for _, request := range buildExampleRequests(t, server, server.CreateHR()) {
				response := request.send(server.CreateUser(role).Client)
				assert.Less(t, response.Status, http.StatusInternalServerError, request.ID)

				if response.Status != http.StatusForbidden {
					actual = append(actual, request.ID)
				}
			}

			assert.ElementsMatch(t, expected, actual)
		})
	}
}

func TestNoOperationShowsRecordsToAnotherUser(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	owner, otherUser := server.CreateHR(), server.CreateHR()

	for _, request := range buildExampleRequests(t, server, owner) {
		if request.Route.Method != http.MethodGet {
			continue
		}

		response := request.send(otherUser.Client)
		assert.NotContains(t, string(response.Body), owner.ID, request.ID)
		assert.NotContains(t, string(response.Body), owner.PersonID, request.ID)

		if strings.Contains(request.Route.Path, "{id}") {
			assert.Equal(t, http.StatusOK, request.send(owner.Client).Status, request.ID)
			assert.Equal(t, http.StatusNotFound, response.Status, request.ID)
		}
	}
}

func TestNoOperationChangesRecordsOfAnotherUser(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	requests := buildExampleRequests(t, server, server.CreateHR())
	expected := server.ReadTables()

	for _, request := range requests {
		request.send(server.CreateUser(model.RoleHR).Client)
	}

	actual := server.ReadTables()
	assert.Equal(t, expected["messages"], actual["messages"])

	for table, expectedRows := range expected {
		assert.Subset(t, actual[table], expectedRows, table)
	}
}

func TestRouterHasNoRouteOutsideContract(t *testing.T) {
	t.Parallel()

	operations, err := api.LoadOperations()
	require.NoError(t, err)

	expected := []string{"GET /socket.io/"}
	for _, operation := range operations {
		expected = append(expected, operation.Route.Method+" "+strings.ReplaceAll(operation.Route.Path, "{id}", ":id"))
	}

	var actual []string
	for _, route := range servertest.Start(t).App.Router.Router().Routes() {
		actual = append(actual, route.Method+" "+route.Path)
	}

	assert.ElementsMatch(t, expected, actual)
}
