// Package changefeed orders the changes to an account or to the catalog, and reads them in pages.
//
// A reader remembers the last updatedAt that it saw. It misses no row because writers of one feed hold one row
// lock until they commit, and give each changed row an updatedAt later than every earlier one.
package changefeed

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
)

// FOR UPDATE would deadlock two writers that each inserted a row with a foreign key to the locked row.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// Clock allocates the updatedAt values of one write.
type Clock struct {
	last        time.Time
	hasAdvanced bool
}

// Next returns the updatedAt for one changed row: the current time, or a microsecond after the previous value.
func (c *Clock) Next() time.Time {
	now := time.Now().UTC().Truncate(time.Microsecond)
	if now.After(c.last) {
		c.last = now
	} else {
		c.last = c.last.Add(time.Microsecond)
	}

	c.hasAdvanced = true

	return c.last
}

// WithAccountLock runs write while the transaction tx holds the lock of the user's feeds.
// It passes the user's role as of that moment, and fails with AccountDeleted for a deleted user.
func WithAccountLock(tx *gorm.DB, userID string, write func(role model.Role, clock *Clock) error) error {
	var (
		role         model.Role
		lastChangeAt time.Time
	)

	err := tx.Table("users").Clauses(rowLock).
		Select("role, last_change_at").
		Where("id = ? AND NOT is_deleted", userID).
		Row().Scan(&role, &lastChangeAt)
	if errors.Is(err, sql.ErrNoRows) {
		return apperror.New(apperror.AccountDeleted, "the account is deleted")
	}

	if err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}

	clock := &Clock{last: lastChangeAt.UTC()}
	if err := write(role, clock); err != nil {
		return err
	}

	return saveClock(tx, clock, "users", userID)
}

// WithCatalogLock runs write while the transaction tx holds the lock of the course and article feeds.
func WithCatalogLock(tx *gorm.DB, write func(clock *Clock) error) error {
	var row model.CatalogClock

	if err := tx.Clauses(rowLock).Take(&row).Error; err != nil {
		return fmt.Errorf("lock catalog: %w", err)
	}

	clock := &Clock{last: row.LastChangeAt.UTC()}
	if err := write(clock); err != nil {
		return err
	}

	return saveClock(tx, clock, "catalog_clocks", row.ID)
}

func saveClock(tx *gorm.DB, clock *Clock, tableName string, rowID any) error {
	if !clock.hasAdvanced {
		return nil
	}

	err := tx.Exec("UPDATE ? SET last_change_at = ? WHERE id = ?", clause.Table{Name: tableName}, clock.last, rowID).Error
	if err != nil {
		return fmt.Errorf("update %s.last_change_at: %w", tableName, err)
	}

	return nil
}
