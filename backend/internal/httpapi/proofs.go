package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
	"baari/internal/proof"
)

func (h *handlers) UploadProof(c *gin.Context) {
	image, ok := bindImage(c)
	if !ok {
		return
	}
	defer image.Close()
	proofID, err := h.service.UploadPayoutProof(c.Request.Context(), getUserID(c), c.PostForm("committeeId"), image)
	respond(c, http.StatusCreated, api.Proof{ID: proofID}, err)
}

func (h *handlers) GetProof(c *gin.Context, id api.ID, params api.GetProofParams) {
	size := proof.Full
	if params.Size != nil {
		if !params.Size.Valid() {
			respondError(c, domain.NewValidationError("size", "must be thumbnail"))
			return
		}
		size = proof.Thumbnail
	}
	file, contentType, err := h.service.OpenProof(c.Request.Context(), getUserID(c), id, size)
	if err != nil {
		respondError(c, err)
		return
	}
	defer file.Close()
	c.Header("Content-Type", contentType)
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
}
