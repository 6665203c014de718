package model

import "time"

// Topic is the subject area of an article or a thread.
type Topic string

// The topics. Only a thread may have TopicOther.
const (
	TopicRequirements Topic = "requirements"
	TopicProcedure    Topic = "procedure"
	TopicTypes        Topic = "types"
	TopicOrders       Topic = "orders"
	TopicOther        Topic = "other"
)

// ThreadStatus says whether a thread awaits a reply.
type ThreadStatus string

// The thread statuses.
const (
	ThreadStatusOpen     ThreadStatus = "open"
	ThreadStatusAnswered ThreadStatus = "answered"
	ThreadStatusResolved ThreadStatus = "resolved"
)

// AuthorRole is the side of a thread that wrote a message.
type AuthorRole string

// The author roles.
const (
	AuthorRoleUser       AuthorRole = "user"
	AuthorRoleConsultant AuthorRole = "consultant"
)

// Article is a Markdown support article. It has no link to its author's account.
type Article struct {
	ID          string `gorm:"primaryKey"`
	Topic       Topic
	Title       string
	Body        string
	IsDraft     bool
	PublishedAt *time.Time
	IsDeleted   bool
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
}

// FeedEntry implements changefeed.Row.
func (a Article) FeedEntry() FeedEntry {
	return FeedEntry{ID: a.ID, UpdatedAt: a.UpdatedAt, IsDeleted: a.IsDeleted}
}

// Thread is a user's conversation with the consultants.
type Thread struct {
	ID     string `gorm:"primaryKey"`
	UserID string
	Topic  Topic
	Status ThreadStatus
	// Subject is the start of the first message.
	Subject       string
	LastMessageID string
	// WaitingSince is the time of the oldest unanswered message, while the thread is open.
	WaitingSince *time.Time
	// IsReplyNoticeDue is true from a reply until the user is emailed about it or writes again.
	IsReplyNoticeDue bool
	// ReplyNotifiedAt is the time of the last attempt to email the user about a reply.
	ReplyNotifiedAt *time.Time
	UpdatedAt       time.Time `gorm:"autoUpdateTime:false"`
}

// Message is one message of a thread. A reply has no link to the consultant's account.
type Message struct {
	ThreadID   string `gorm:"primaryKey"`
	ID         string `gorm:"primaryKey"`
	AuthorRole AuthorRole
	Body       string
	SentAt     time.Time
}
