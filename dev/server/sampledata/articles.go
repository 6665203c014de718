package sampledata

import (
	"context"
	"embed"
	"fmt"
	"io/fs"
	"path"
	"slices"
	"strings"

	"github.com/google/uuid"

	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
)

// A file is named TOPIC-NUMBER.md or TOPIC-draft.md, and its first line is the title.
//
//go:embed support/articles/*.md
var articleFiles embed.FS

func (s *seeder) seedArticles(ctx context.Context) error {
	filePaths, err := fs.Glob(articleFiles, "support/articles/*.md")
	if err != nil {
		return err
	}

	var articles []model.Article

	// The app lists the newest article first.
	for _, filePath := range slices.Backward(filePaths) {
		content, err := articleFiles.ReadFile(filePath)
		if err != nil {
			return err
		}

		topic, suffix, _ := strings.Cut(path.Base(filePath), "-")
		heading, body, _ := strings.Cut(string(content), "\n")

		articles = append(articles, model.Article{
			ID:      uuid.NewString(),
			Topic:   model.Topic(topic),
			Title:   strings.TrimSpace(strings.TrimPrefix(heading, "#")),
			Body:    strings.TrimSpace(body),
			IsDraft: suffix == "draft.md",
		})
	}

	request := idempotency.Request{UserID: s.userIDs[model.RoleConsultant]}
	if err := s.app.Support.PutArticles(ctx, request, articles, nil); err != nil {
		return fmt.Errorf("put articles: %w", err)
	}

	return nil
}
