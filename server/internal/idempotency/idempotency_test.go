package idempotency_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/internal/apperror"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/testdb"
)

func createRequest(t *testing.T, db *gorm.DB) idempotency.Request {
	user := model.User{ID: uuid.NewString(), Role: model.RoleSpecialist, Language: model.LanguageEnglish}
	require.NoError(t, db.Create(&user).Error)

	return idempotency.Request{UserID: user.ID, Key: uuid.NewString()}
}

func TestRejectionUndoesPartialWrite(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	request := createRequest(t, db)
	user := model.User{ID: request.UserID}

	err := idempotency.RunTransaction(t.Context(), db, request, func(tx *gorm.DB) error {
		require.NoError(t, tx.Model(&user).Update("role", model.RoleHR).Error)

		return apperror.New(apperror.Forbidden, "rejected after a statement")
	})

	require.Equal(t, apperror.Forbidden, apperror.GetCode(err))
	require.NoError(t, db.Take(&user).Error)
	assert.Equal(t, model.RoleSpecialist, user.Role)
}

func TestRejectionIsStoredAfterFailedStatement(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	request := createRequest(t, db)
	expected := apperror.NewInvalidItem(3, "points", "must be positive")

	require.Error(t, idempotency.RunTransaction(t.Context(), db, request, func(tx *gorm.DB) error {
		require.Error(t, tx.Exec("SELECT 1 / 0").Error)

		return expected
	}))

	actual := idempotency.RunTransaction(t.Context(), db, request, func(*gorm.DB) error { return nil })

	assert.Equal(t, expected, actual)
}

func TestInternalErrorLeavesKeyUnused(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	request := createRequest(t, db)
	runCount := 0

	for range 2 {
		require.Error(t, idempotency.RunTransaction(t.Context(), db, request, func(*gorm.DB) error {
			runCount++

			return errors.New("disk full")
		}))
	}

	assert.Equal(t, 2, runCount)
}
