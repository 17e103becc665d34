package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
)

func (h *handlers) ListNotifications(c *gin.Context, params api.ListNotificationsParams) {
	page, err := h.service.ListNotifications(c.Request.Context(), getUserID(c), getValue(params.Cursor))
	respond(c, http.StatusOK, page, err)
}

func (h *handlers) MarkNotificationsRead(c *gin.Context) {
	request, ok := bindJSON[api.MarkReadRequest](c)
	if !ok {
		return
	}
	unreadCount, err := h.service.MarkNotificationsRead(c.Request.Context(), getUserID(c), getValue(request.Ids))
	respond(c, http.StatusOK, api.UnreadCount{UnreadCount: unreadCount}, err)
}

func (h *handlers) RegisterDeviceToken(c *gin.Context) {
	request, ok := bindJSON[api.DeviceTokenRequest](c)
	if !ok {
		return
	}
	device := domain.DeviceToken{Token: request.Token, Platform: string(request.Platform)}
	respondNoContent(c, h.service.RegisterDeviceToken(c.Request.Context(), getSession(c).ID, device))
}
