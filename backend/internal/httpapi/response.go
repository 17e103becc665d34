package httpapi

import (
	"cmp"
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"baari/internal/domain"
	"baari/internal/proof"
	"baari/internal/store"
)

// statusClientClosedRequest is the conventional log status for a client that has disconnected.
const statusClientClosedRequest = 499

// statusByCode omits the codes of broken business rules, which are 422.
var statusByCode = map[domain.ErrorCode]int{
	domain.CodeValidationFailed:    http.StatusBadRequest,
	domain.CodeUnauthenticated:     http.StatusUnauthorized,
	domain.CodeForbidden:           http.StatusForbidden,
	domain.CodeSelfReviewForbidden: http.StatusForbidden,
	domain.CodeNotFound:            http.StatusNotFound,
	domain.CodeCodeNotFound:        http.StatusNotFound,
	domain.CodeAlreadyHandled:      http.StatusConflict,
	domain.CodePayloadTooLarge:     http.StatusRequestEntityTooLarge,
	domain.CodeRateLimited:         http.StatusTooManyRequests,
	domain.CodeInternalError:       http.StatusInternalServerError,
	domain.CodeStorageFailed:       http.StatusServiceUnavailable,
	domain.CodeDeliveryFailed:      http.StatusServiceUnavailable,
}

// respond sends body as JSON with status, or err if it is not nil.
func respond(c *gin.Context, status int, body any, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(status, body)
}

// respondNoContent sends status 204, or err if it is not nil.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// respondError is the one place that maps errors to responses. The cause of a 5xx is only logged.
func respondError(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	apiError := toAPIError(err)
	status := cmp.Or(statusByCode[apiError.Code], http.StatusUnprocessableEntity)
	if status >= http.StatusInternalServerError {
		_ = c.Error(err) // Returns err, which logRequests reads from the context.
	}
	if apiError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(status, apiError)
}

func toAPIError(err error) *domain.Error {
	if domainError, ok := errors.AsType[*domain.Error](err); ok {
		return domainError
	}
	switch {
	case errors.Is(err, proof.ErrInvalidImage):
		return &domain.Error{Code: domain.CodeInvalidImage, Message: err.Error(), Field: imageField}
	case errors.Is(err, proof.ErrTooLarge):
		return &domain.Error{Code: domain.CodePayloadTooLarge, Message: err.Error(), Field: imageField}
	case errors.Is(err, proof.ErrStorage), store.IsDiskError(err):
		return &domain.Error{Code: domain.CodeStorageFailed, Message: "the server could not write to its disk"}
	default:
		return &domain.Error{Code: domain.CodeInternalError, Message: "internal server error"}
	}
}

// respondParameterError handles the binding errors of the generated code, whose text quotes the input.
func respondParameterError(c *gin.Context, _ error, _ int) {
	respondError(c, domain.NewError(domain.CodeValidationFailed, "a path or query parameter is missing or malformed"))
}
