package httpapi_test

import (
	"bytes"
	"errors"
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
	"baari/internal/proof"
	"baari/internal/store"
)

// filesPerProof counts the image and its thumbnail.
const filesPerProof = 2

func getProofPath(contribution api.ContributionDetail) string {
	return "/proofs/" + *contribution.LatestPayment.ProofID
}

func postPayoutProof(committee *apitest.Committee, image []byte) *apitest.Response {
	return committee.Admin.Post("/proofs", apitest.Form{Fields: apitest.Object{"committeeId": committee.ID}, Image: image})
}

func TestProofIsServedInItsOwnFormatWithAJPEGThumbnail(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewActiveCommittee()
	var pngImage bytes.Buffer
	require.NoError(t, png.Encode(&pngImage, apitest.NewNoiseImage(8, 8, 1)))

	for contentType, image := range map[string][]byte{"image/jpeg": apitest.NewJPEG(t, 1), "image/png": pngImage.Bytes()} {
		path := "/proofs/" + apitest.Decode[api.Proof](postPayoutProof(committee, image).RequireStatus(http.StatusCreated)).ID

		full := committee.Members[0].Get(path)
		assert.Equal(t, contentType, full.Header.Get("Content-Type"))
		assert.Equal(t, image, full.Body)
		assert.Equal(t, "image/jpeg", committee.Members[0].Get(path+"?size=thumbnail").Header.Get("Content-Type"))
	}
}

func TestRefusedImageStoresNothing(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewActiveCommittee()
	member, validImage := committee.Members[0], apitest.NewJPEG(t, 1)
	paymentsPath := "/contributions/" + committee.GetContribution(member, 1).ID + "/payments"

	for _, testCase := range []struct {
		image  []byte
		status int
		code   api.ErrorCode
	}{
		{nil, http.StatusBadRequest, "validation_failed"},
		{[]byte("%PDF-1.7 receipt"), http.StatusUnprocessableEntity, "invalid_image"},
		{validImage[:len(validImage)-40], http.StatusUnprocessableEntity, "invalid_image"},
		{make([]byte, proof.MaxImageBytes+1), http.StatusRequestEntityTooLarge, "payload_too_large"},
		{make([]byte, 2*proof.MaxImageBytes), http.StatusRequestEntityTooLarge, "payload_too_large"},
	} {
		form := apitest.NewPaymentForm(t)
		form.Image = testCase.image
		member.Post(paymentsPath, form).RequireError(testCase.status, testCase.code)
		postPayoutProof(committee, testCase.image).RequireError(testCase.status, testCase.code)
	}

	assert.Empty(t, s.ListProofFiles())
	assert.Empty(t, committee.GetContribution(member, 1).Payments)
}

func TestImageOfExactlyFiveMebibytesIsAccepted(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t).NewUser("Ayesha").CreateCommittee()
	image := make([]byte, 5<<20)
	copy(image, apitest.NewJPEG(t, 1))

	postPayoutProof(committee, image).RequireStatus(http.StatusCreated)
}

func TestUserUploadsAtMost500ImagesPerDay(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewUser("Ayesha").CreateCommittee()
	require.NoError(t, s.Store.Write(t.Context(), func(tx *store.Tx) (err error) {
		for range 499 {
			err = errors.Join(err, tx.RecordRateLimitEvent(domain.ImageUploadLimit, committee.Admin.User.ID, domain.NewTimestamp(s.Now())))
		}
		return err
	}))
	postPayoutProof(committee, apitest.NewJPEG(t, 1)).RequireSuccess()

	requireRateLimited(t, postPayoutProof(committee, apitest.NewJPEG(t, 1)), 24*time.Hour)
}

func TestFailedProofWriteLeavesNoPaymentAndCanBeRetried(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewActiveCommittee()
	member, form, proofDirectory := committee.Members[0], apitest.NewPaymentForm(t), s.DataDirectory.ProofDirectory()
	paymentsPath := "/contributions/" + committee.GetContribution(member, 1).ID + "/payments"
	require.NoError(t, os.Remove(proofDirectory))
	require.NoError(t, os.WriteFile(proofDirectory, nil, 0o600))

	member.Post(paymentsPath, form).RequireError(http.StatusServiceUnavailable, "storage_failed")
	assert.Empty(t, committee.GetContribution(member, 1).Payments)

	require.NoError(t, os.Remove(proofDirectory))
	member.Post(paymentsPath, form).RequireStatus(http.StatusCreated)
}

func TestCleanupRemovesOnlyFilesThatNothingRefersTo(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	committee := s.NewActiveCommittee()
	committee.ReviewPayment(committee.SubmitPayment(committee.Members[0], 1), "confirm")
	committee.RecordCash(committee.Members[1], 1)
	payoutProof := apitest.Decode[api.Proof](postPayoutProof(committee, apitest.NewJPEG(t, 1)))
	committee.Admin.Post(committee.GetRoundPath(1)+"/payout", apitest.Object{"paidOutAt": apitest.Today, "proofId": payoutProof.ID}).RequireSuccess()
	referencedFiles := s.ListProofFiles()
	postPayoutProof(committee, apitest.NewJPEG(t, 2)).RequireSuccess()
	require.NoError(t, os.WriteFile(filepath.Join(filepath.Dir(referencedFiles[0]), domain.NewID()+".tmp"), nil, 0o600))

	s.AdvanceTime(25 * time.Hour)
	require.NoError(t, s.Service.RemoveOrphanProofs(t.Context()))

	assert.Equal(t, referencedFiles, s.ListProofFiles())
}

func TestCleanupKeepsAPayoutImageForADay(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	postPayoutProof(s.NewUser("Ayesha").CreateCommittee(), apitest.NewJPEG(t, 1)).RequireSuccess()

	s.AdvanceTime(23 * time.Hour)
	require.NoError(t, s.Service.RemoveOrphanProofs(t.Context()))

	assert.Len(t, s.ListProofFiles(), filesPerProof)
}
