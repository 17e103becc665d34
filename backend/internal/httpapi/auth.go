package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/auth"
	"baari/internal/domain"
)

func (h *handlers) GetAuthChannels(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"channels": h.auth.ListChannels()})
}

func (h *handlers) RequestSignInCode(c *gin.Context) {
	request, ok := bindJSON[api.SignInCodeRequest](c)
	if !ok {
		return
	}
	address, err := auth.ParseAddress(getValue(request.Email), getValue(request.Phone))
	if err != nil {
		respondError(c, err)
		return
	}
	locale := domain.Locale(getValue(request.Locale))
	respondNoContent(c, h.auth.RequestCode(c.Request.Context(), address, locale, c.ClientIP()))
}

func (h *handlers) VerifySignInCode(c *gin.Context) {
	request, ok := bindJSON[api.VerifyCodeRequest](c)
	if !ok {
		return
	}
	address, err := auth.ParseAddress(getValue(request.Email), getValue(request.Phone))
	if err != nil {
		respondError(c, err)
		return
	}
	signIn, err := h.auth.VerifyCode(c.Request.Context(), address, request.Code, c.ClientIP())
	respond(c, http.StatusOK, signIn, err)
}

func (h *handlers) RefreshSession(c *gin.Context) {
	token, err := h.auth.RefreshSession(c.Request.Context(), getSession(c))
	respond(c, http.StatusOK, api.SessionToken{Token: token}, err)
}

func (h *handlers) SignOut(c *gin.Context) {
	session := getSession(c)
	err := h.auth.RevokeSession(c.Request.Context(), session.ID)
	if err == nil {
		h.hub.DisconnectSession(session)
	}
	respondNoContent(c, err)
}
