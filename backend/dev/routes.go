package main

import (
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"baari/dev/standin"
	"baari/internal/domain"
	"baari/internal/server"
)

func registerControlRoutes(app *server.Server, clock *standin.Clock, outbox *standin.Outbox) {
	app.Router.GET("/dev/messages", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"items": outbox.ListMessages()})
	})

	app.Router.PUT("/dev/clock", func(c *gin.Context) {
		var request struct {
			Now time.Time `json:"now" binding:"required"`
		}
		if err := c.ShouldBindJSON(&request); err != nil {
			c.JSON(http.StatusBadRequest, domain.NewValidationError("now", "must be an RFC 3339 timestamp"))
			return
		}
		clock.Set(request.Now)
		c.JSON(http.StatusOK, request)
	})

	app.Router.POST("/dev/jobs/run", func(c *gin.Context) {
		ctx := c.Request.Context()
		if err := errors.Join(app.RunJob(ctx), app.Service.RemoveOrphanProofs(ctx)); err != nil {
			c.JSON(http.StatusInternalServerError, domain.NewError(domain.CodeInternalError, "%v", err))
			return
		}
		c.JSON(http.StatusOK, gin.H{"now": clock.Now()})
	})
}
