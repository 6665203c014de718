package servertest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/api"
	"pentad/server/internal/changefeed"
	"pentad/server/internal/model"
)

// User is a signed-in client.
type User struct {
	Client
	ID    string
	Email string
	Token string
	// PersonID is the person that CreateSpecialist or CreateHR saved.
	PersonID string
}

// GenerateEmail returns an address that no other call returns.
func GenerateEmail() string {
	return "user-" + uuid.NewString() + "@example.com"
}

// SignIn starts a new auth session for email, as on another device. It creates the account if there is none.
func (s *Server) SignIn(email string) User {
	s.t.Helper()

	signIn, err := s.App.Accounts.CreateSession(s.t.Context(), email)
	require.NoError(s.t, err)

	return User{Client: s.NewClient().WithToken(signIn.Token), ID: signIn.UserID, Email: email, Token: signIn.Token}
}

// SetRole does what the operator's `pentad user set-role` does.
func (s *Server) SetRole(email string, role model.Role) {
	s.t.Helper()

	_, err := s.App.Accounts.SetRole(s.t.Context(), email, role)
	require.NoError(s.t, err)
}

// CreateUser returns a new account of role that has no person.
func (s *Server) CreateUser(role model.Role) User {
	s.t.Helper()

	email := GenerateEmail()
	s.SetRole(email, role)

	return s.SignIn(email)
}

// CreateSpecialist returns a new specialist who has completed Onboarding.
func (s *Server) CreateSpecialist() User {
	s.t.Helper()

	user := s.CreateUser(model.RoleSpecialist)
	user.PersonID = user.CreatePerson()

	return user
}

// CreateHR returns a new HR user with one person.
func (s *Server) CreateHR() User {
	s.t.Helper()

	user := s.CreateUser(model.RoleHR)
	user.PersonID = user.CreatePerson()

	return user
}

// CreatePerson saves another person and returns its id.
func (u User) CreatePerson() string {
	u.t.Helper()

	person := BuildPerson()
	u.PutItems("/people", person).RequireNoContent()

	return person.ID
}

// CreateCourse adds an active course to the catalog.
func (s *Server) CreateCourse() model.Course {
	s.t.Helper()

	course := BuildCourse()
	s.InsertCourses(course)

	return course
}

// InsertCourses adds courses to the catalog in one transaction.
func (s *Server) InsertCourses(courses ...model.Course) {
	s.t.Helper()

	require.NoError(s.t, s.DB.Transaction(func(tx *gorm.DB) error {
		return changefeed.WithCatalogLock(tx, func(clock *changefeed.Clock) error {
			for index := range courses {
				courses[index].UpdatedAt = clock.Next()
			}

			return tx.Create(courses).Error
		})
	}))
}

// CreateEntryWithFileURI saves an entry whose certificate has yet to be uploaded.
func (u User) CreateEntryWithFileURI() api.CreditEntry {
	u.t.Helper()

	entry := BuildCreditEntry(u.PersonID)
	entry.CertificateURI = new("/files/" + uuid.NewString())
	u.PutItems("/credits", entry).RequireNoContent()

	return entry
}

// CreateCertificate saves an entry, uploads content as its certificate, and returns the file's URI.
func (u User) CreateCertificate(content []byte) string {
	u.t.Helper()

	fileURI := *u.CreateEntryWithFileURI().CertificateURI
	u.Upload(http.MethodPut, fileURI, "certificate.pdf", content).RequireNoContent()

	return fileURI
}
