package sampledata

import (
	"context"
	_ "embed"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/support"
)

const messageInterval = 3*time.Hour + 17*time.Minute

// Each line holds a topic, a question and its answer.
//
//go:embed support/questions.tsv
var questionsTSV string

type sampleThread struct {
	topic model.Topic
	// age is the time since the last message.
	age time.Duration
	// messages alternate between the user, who writes first, and the consultant.
	messages   []string
	isResolved bool
}

var loginThreads = map[model.Role][]sampleThread{
	model.RoleSpecialist: {
		{topic: model.TopicRequirements, age: 95 * time.Minute, messages: []string{
			"I changed jobs last spring. Do the points I earned at my old clinic still count?",
			"Points belong to you, not to your employer. " +
				"Tell me the date of your last accreditation and I'll tell you which period counts.",
		}},
		{topic: model.TopicProcedure, age: 5 * time.Hour, messages: []string{
			"Who approves my report if the head of my department is on leave when I file?",
		}},
		{topic: model.TopicTypes, age: 19 * 24 * time.Hour, isResolved: true, messages: []string{
			"I'm thinking of retraining in functional diagnostics. Would that replace my cardiology accreditation?",
			"No, you would hold both. The new specialty starts with primary specialized accreditation " +
				"and then has its own five-year cycle.",
			"That's clear, thank you!",
		}},
	},
	model.RoleHR: {
		{topic: model.TopicProcedure, age: 26 * time.Hour, messages: []string{
			"Four of our nurses finish their cycles in the same month. Can they file together?",
			"They can file on the same day, but each portfolio is a separate application.",
			"One of them is still 40 points short. Should the others wait for her?",
			"No. File the three that are ready, and book her a course that ends at least 90 days before her cycle does.",
		}},
		{topic: model.TopicOrders, age: 33 * 24 * time.Hour, isResolved: true, messages: []string{
			"Where do I check the official names of our staff's specialties?",
			"In order 435n for higher education and 176n for secondary. Make sure that you open the current versions.",
			"Found them, thanks.",
		}},
	},
}

func (s *seeder) seedThreads(ctx context.Context) error {
	for role, threads := range loginThreads {
		for _, thread := range threads {
			if err := s.createThread(ctx, s.userIDs[role], thread); err != nil {
				return err
			}
		}
	}

	for index, line := range strings.Split(strings.TrimSpace(questionsTSV), "\n") {
		user, err := s.app.Accounts.SetRole(ctx, fmt.Sprintf("user%d@pentad.example", index+1), model.RoleSpecialist)
		if err != nil {
			return fmt.Errorf("create the author of question %d: %w", index, err)
		}

		if err := s.createThread(ctx, user.ID, buildInboxThread(index, strings.Split(line, "\t"))); err != nil {
			return err
		}
	}

	return nil
}

// buildInboxThread makes two of five threads open, one answered and two resolved.
func buildInboxThread(index int, cells []string) sampleThread {
	// The file is ordered by topic, and this step mixes the topics in the inbox.
	ageRank := time.Duration(index*23%59 + 1)
	thread := sampleThread{topic: model.Topic(cells[0]), age: ageRank * 47 * time.Minute, messages: cells[1:]}

	switch index % 5 {
	case 0, 2:
		thread.messages = thread.messages[:1]
	case 1, 4:
		thread.age *= 12
		thread.isResolved = true
	}

	return thread
}

func (s *seeder) createThread(ctx context.Context, userID string, thread sampleThread) error {
	consultant := support.Caller{UserID: s.userIDs[model.RoleConsultant], Role: model.RoleConsultant}
	authorIDs := []string{userID, consultant.UserID}
	threadID := uuid.NewString()
	sentAt := s.now.UTC().Add(-thread.age - time.Duration(len(thread.messages))*messageInterval)

	backdatedService := *s.app.Support
	backdatedService.Now = func() time.Time { return sentAt }

	for index, body := range thread.messages {
		sentAt = sentAt.Add(messageInterval)
		message := support.NewMessage{ThreadID: threadID, ID: uuid.NewString(), Body: body, Topic: thread.topic}

		if err := backdatedService.PostMessage(ctx, idempotency.Request{UserID: authorIDs[index%2]}, message); err != nil {
			return fmt.Errorf("post message: %w", err)
		}
	}

	if thread.isResolved {
		if err := backdatedService.ResolveThread(ctx, consultant, threadID, ""); err != nil {
			return fmt.Errorf("resolve thread: %w", err)
		}
	}

	// Otherwise the worker would print a notice for every sample reply at start-up.
	return s.db.WithContext(ctx).Model(&model.Thread{ID: threadID}).Update("is_reply_notice_due", false).Error
}
