package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
)

func (h *handlers) GetProfile(c *gin.Context) {
	user, err := h.service.GetProfile(c.Request.Context(), getUserID(c))
	respond(c, http.StatusOK, user, err)
}

func (h *handlers) UpdateProfile(c *gin.Context) {
	request, ok := bindJSON[api.UpdateProfileRequest](c)
	if !ok {
		return
	}
	user, err := h.service.UpdateProfile(c.Request.Context(), getUserID(c), domain.ProfilePatch{
		DisplayName:          request.DisplayName,
		Phone:                convertNullToEmpty(request.Phone),
		Locale:               (*domain.Locale)(request.Locale),
		TimeZone:             request.TimeZone,
		NotificationsEnabled: request.NotificationsEnabled,
	})
	respond(c, http.StatusOK, user, err)
}

func (h *handlers) DeleteAccount(c *gin.Context) {
	user, err := h.service.DeleteAccount(c.Request.Context(), getUserID(c))
	if err == nil {
		h.hub.DisconnectUser(getUserID(c))
	}
	respond(c, http.StatusOK, user, err)
}
