package sampledata

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"pentad/server/internal/model"
)

// The specialist's newest entries have no certificate, so that Readiness has something to list.
const uncertifiedEntryCount = 2

// seedCertificates attaches a drawn document to most of the specialist's entries and to her diplomas.
func (s *seeder) seedCertificates(ctx context.Context) error {
	userID := s.userIDs[model.RoleSpecialist]

	content, err := s.loadCertifiedRecords(ctx, userID)
	if err != nil {
		return err
	}

	documents := map[string]certificate{}
	addDocument := func(document certificate) *string {
		fileID := uuid.NewString()
		document.holder = content.people[0].DisplayLabel
		documents[fileID] = document

		return new("/files/" + fileID)
	}

	for index, entry := range content.credits {
		content.credits[index].CertificateURI = addDocument(describeCredit(entry))
	}

	for index, record := range content.education {
		content.education[index].ScanURI = addDocument(describeEducation(record))
	}

	if err := s.saveRecords(ctx, model.RoleSpecialist, content); err != nil {
		return err
	}

	for fileID, document := range documents {
		photo, err := drawCertificate(document)
		if err != nil {
			return fmt.Errorf("draw certificate %q: %w", document.title, err)
		}

		if err := s.app.Files.Upload(ctx, userID, fileID, bytes.NewReader(photo)); err != nil {
			return fmt.Errorf("upload certificate %q: %w", document.title, err)
		}
	}

	return nil
}

func (s *seeder) loadCertifiedRecords(ctx context.Context, userID string) (accountRecords, error) {
	var content accountRecords

	owned := s.db.Where("owner_user_id = ?", userID).WithContext(ctx)

	err := errors.Join(
		owned.Find(&content.people).Error,
		owned.Order("completed_on DESC").Find(&content.credits).Error,
		owned.Where("kind = ?", model.EducationKindDiploma).Find(&content.education).Error,
	)
	if err != nil {
		return content, fmt.Errorf("load the specialist's records: %w", err)
	}

	content.credits = content.credits[uncertifiedEntryCount:]

	return content, nil
}

func describeCredit(entry model.CreditEntry) certificate {
	return certificate{
		issuer:  entry.Provider,
		heading: "CERTIFICATE",
		title:   entry.Title,
		summary: fmt.Sprintf("%d points  ·  %s", entry.Points, formatLongDate(entry.CompletedOn)),
		number:  entry.DocumentNumber,
	}
}

func describeEducation(record model.EducationRecord) certificate {
	return certificate{
		issuer:  record.Institution,
		heading: "DIPLOMA",
		title:   record.Title,
		summary: formatLongDate(record.IssuedOn),
		number:  record.DocumentNumber,
	}
}

func formatLongDate(date model.Date) string {
	// A stored date is always valid.
	day, _ := time.Parse(time.DateOnly, string(date))

	return day.Format("2 January 2006")
}
