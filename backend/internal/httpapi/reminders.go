package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
)

func (h *handlers) ListReminderRules(c *gin.Context, params api.ListReminderRulesParams) {
	rules, err := h.service.ListReminderRules(c.Request.Context(), getUserID(c), params.CommitteeID)
	respond(c, http.StatusOK, domain.List[domain.ReminderRule]{Items: rules}, err)
}

func (h *handlers) CreateReminderRule(c *gin.Context) {
	request, ok := bindJSON[api.CreateReminderRuleRequest](c)
	if !ok {
		return
	}
	rule, err := h.service.CreateReminderRule(c.Request.Context(), getUserID(c), domain.ReminderRule{
		ID:          request.ID,
		CommitteeID: request.CommitteeID,
		Scope:       domain.ReminderScope(request.Scope),
		OffsetDays:  request.OffsetDays,
		TimeOfDay:   domain.TimeOfDay(request.TimeOfDay),
		Enabled:     request.Enabled == nil || *request.Enabled,
	})
	respond(c, http.StatusOK, rule, err)
}

func (h *handlers) UpdateReminderRule(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.UpdateReminderRuleRequest](c)
	if !ok {
		return
	}
	rule, err := h.service.UpdateReminderRule(c.Request.Context(), getUserID(c), id, domain.ReminderRulePatch{
		OffsetDays: request.OffsetDays,
		TimeOfDay:  (*domain.TimeOfDay)(request.TimeOfDay),
		Enabled:    request.Enabled,
	})
	respond(c, http.StatusOK, rule, err)
}

func (h *handlers) DeleteReminderRule(c *gin.Context, id api.ID) {
	rule, err := h.service.DeleteReminderRule(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, rule, err)
}

func (h *handlers) ListUpcomingReminders(c *gin.Context) {
	reminders, err := h.service.ListUpcomingReminders(c.Request.Context(), getUserID(c))
	respond(c, http.StatusOK, domain.List[domain.Reminder]{Items: reminders}, err)
}
