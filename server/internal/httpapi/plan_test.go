package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pentad/server/api"
	"pentad/server/internal/records"
	"pentad/server/internal/servertest"
)

// plannedCourse is a user with one planned item, and the unsaved entry that would complete it.
type plannedCourse struct {
	user  servertest.User
	item  api.PlanItem
	entry api.CreditEntry
}

func createPlannedCourse(t *testing.T) plannedCourse {
	server := servertest.Start(t)
	user, course := server.CreateHR(), server.CreateCourse()
	item := servertest.BuildPlanItem(user.PersonID, course.ID)
	user.PutItems("/plan", item).RequireNoContent()

	return plannedCourse{user: user, item: item, entry: buildCourseEntry(user.PersonID, course.ID)}
}

func (p plannedCourse) recordEntry() {
	p.user.PutItems("/credits", p.entry).RequireNoContent()
}

func (p plannedCourse) setStatus(status api.PlanItemStatus) {
	p.item.Status = status
	p.user.PutFields("/plan", p.item, "status").RequireNoContent()
}

func (p plannedCourse) getStatus() api.PlanItemStatus {
	return servertest.ListItems[api.PlanItem](p.user.Client, "/plan")[0].Status
}

func TestPlanItemIDIsUUIDv5(t *testing.T) {
	t.Parallel()

	// The example of RFC 9562, appendix A.4.
	actual := records.DerivePlanItemID("6ba7b810-9dad-11d1-80b4-00c04fd430c8", "www.example.com")

	assert.Equal(t, "2ed6657d-e927-568b-95e1-2665a8aea6a2", actual)
}

func TestPutPlanItemsRejectsUnderivedID(t *testing.T) {
	t.Parallel()

	plan := createPlannedCourse(t)
	plan.item.ID = uuid.NewString()

	plan.user.PutItems("/plan", plan.item).RequireInvalidField("items.0.id")
}

func TestPutPlanItemsRejectsUnknownCourse(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	user.PutItems("/plan", servertest.BuildPlanItem(user.PersonID, uuid.NewString())).
		RequireInvalidField("items.0.courseId")
}

func TestEntryMarksPlanItemDone(t *testing.T) {
	t.Parallel()

	plan := createPlannedCourse(t)
	cursor := servertest.ReadPage[api.PlanItem](plan.user.Client, "/plan", "").NextUpdatedSince

	plan.recordEntry()

	changes := servertest.ReadPage[api.PlanItem](plan.user.Client, "/plan", cursor)
	assert.Equal(t, api.PlanItemStatusDone, changes.Items[0].Status)
}

func TestEntryOfAnotherPersonLeavesPlanItem(t *testing.T) {
	t.Parallel()

	plan := createPlannedCourse(t)
	plan.entry.PersonID = plan.user.CreatePerson()

	plan.recordEntry()

	assert.Equal(t, api.PlanItemStatusPlanned, plan.getStatus())
}

func TestDeletingEntryReturnsPlanItemToInProgress(t *testing.T) {
	t.Parallel()

	plan := createPlannedCourse(t)
	plan.recordEntry()

	plan.user.Delete("/credits/" + plan.entry.ID).RequireNoContent()

	assert.Equal(t, api.PlanItemStatusInProgress, plan.getStatus())
}

func TestUnlinkingEntryReturnsPlanItemToInProgress(t *testing.T) {
	t.Parallel()

	plan := createPlannedCourse(t)
	plan.recordEntry()

	plan.entry.CourseID = nil
	plan.user.PutFields("/credits", plan.entry, "courseId").RequireNoContent()

	assert.Equal(t, api.PlanItemStatusInProgress, plan.getStatus())
}

func TestPlanItemCannotBeDoneWithoutEntry(t *testing.T) {
	t.Parallel()

	plan := createPlannedCourse(t)

	plan.setStatus(api.PlanItemStatusDone)

	assert.Equal(t, api.PlanItemStatusInProgress, plan.getStatus())
}

func TestPlanItemStaysDoneWhileEntryExists(t *testing.T) {
	t.Parallel()

	plan := createPlannedCourse(t)
	plan.recordEntry()

	plan.setStatus(api.PlanItemStatusDropped)

	assert.Equal(t, api.PlanItemStatusDone, plan.getStatus())
}

func TestAddingDroppedPlanItemRestoresIt(t *testing.T) {
	t.Parallel()

	plan := createPlannedCourse(t)
	plan.setStatus(api.PlanItemStatusDropped)
	assert.Equal(t, api.PlanItemStatusDropped, plan.getStatus())

	plan.user.PutItems("/plan", plan.item).RequireNoContent()

	assert.Equal(t, api.PlanItemStatusPlanned, plan.getStatus())
}
