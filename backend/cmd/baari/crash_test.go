package main

import (
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
	"baari/internal/domain"
	"baari/internal/store"
)

var killCount = flag.Int("kills", 3, "number of times that the crash test kills the server")

const concurrentWriterCount = 8

// paymentWriter submits and confirms part payments of 1 minor unit to one contribution.
type paymentWriter struct {
	*installation
	contributionPath string
	// images holds the image of every payment sent, and acknowledgedStatuses the last reply about it.
	images               map[string][]byte
	acknowledgedStatuses map[string]api.PaymentStatus
	acknowledgedCount    int
}

func newPaymentWriters(production *installation, writerCount int) []*paymentWriter {
	var writers []*paymentWriter
	for _, contributionID := range production.importCommittee(writerCount) {
		writers = append(writers, &paymentWriter{
			installation:         production,
			contributionPath:     "/contributions/" + contributionID,
			images:               map[string][]byte{},
			acknowledgedStatuses: map[string]api.PaymentStatus{},
		})
	}
	return writers
}

func (w *paymentWriter) writePayment() error {
	paymentID := domain.NewID()
	form := apitest.NewPaymentForm(w.t, apitest.Object{"id": paymentID, "amountMinor": 1, "paidDate": domain.NewDate(time.Now())})
	w.images[paymentID] = form.Image
	if err := w.sendWrite("/payments", form, paymentID, api.PaymentStatusSubmitted); err != nil {
		return err
	}
	return w.sendWrite("/review", apitest.Object{"paymentId": paymentID, "decision": "confirm"}, paymentID, api.PaymentStatusConfirmed)
}

func (w *paymentWriter) sendWrite(pathSuffix string, body any, paymentID string, status api.PaymentStatus) error {
	_, err := w.sendRequest(http.MethodPost, w.contributionPath+pathSuffix, body)
	if err == nil {
		w.acknowledgedStatuses[paymentID] = status
		w.acknowledgedCount++
	}
	return err
}

func (w *paymentWriter) writeUntilError() error {
	for {
		if err := w.writePayment(); err != nil {
			return err
		}
	}
}

// verifyPayments checks that every acknowledged write is stored, that every stored payment has its
// image, and that the paid amount agrees with the payments. It returns the stored statuses.
func (w *paymentWriter) verifyPayments() map[string]api.PaymentStatus {
	contribution, err := requestJSON[api.ContributionDetail](w.installation, http.MethodGet, w.contributionPath, nil)
	require.NoError(w.t, err)
	storedStatuses, confirmedMinor := map[string]api.PaymentStatus{}, int64(0)
	for _, payment := range contribution.Payments {
		storedStatuses[payment.ID] = payment.Status
		if payment.Status == api.PaymentStatusConfirmed {
			confirmedMinor += payment.AmountMinor
		}
		image, err := w.sendRequest(http.MethodGet, "/proofs/"+*payment.ProofID, nil)
		require.NoError(w.t, err)
		require.Equal(w.t, w.images[payment.ID], image)
	}
	require.Equal(w.t, confirmedMinor, contribution.PaidMinor)
	for paymentID, acknowledged := range w.acknowledgedStatuses {
		// A review can commit although its reply is lost.
		require.Contains(w.t, []api.PaymentStatus{acknowledged, api.PaymentStatusConfirmed}, storedStatuses[paymentID])
	}
	return storedStatuses
}

func TestAcknowledgedWritesSurviveSIGKILL(t *testing.T) {
	t.Parallel()
	production, random := newInstallation(t), rand.New(rand.NewPCG(1, 1))
	production.startServer()
	acknowledgedCount := 0
	for killIndex := range *killCount {
		production.signIn(fmt.Sprintf("admin%d@example.com", killIndex))
		writers := newPaymentWriters(production, concurrentWriterCount)
		var load sync.WaitGroup
		for _, writer := range writers[1:] {
			load.Go(func() { assert.NotErrorIs(t, writer.writeUntilError(), errRefused) })
		}
		// The first writer times the kill, so that it falls amid the load on a machine of any speed.
		for range 1 + random.IntN(8) {
			require.NoError(t, writers[0].writePayment())
		}
		time.Sleep(time.Duration(random.IntN(3000)) * time.Microsecond)
		require.ErrorContains(t, production.stopServer(syscall.SIGKILL), "killed")
		load.Wait()

		production.startServer()
		require.NoError(t, store.CheckIntegrity(t.Context(), production.dataDirectory.DatabasePath()))
		for _, writer := range writers {
			writer.verifyPayments()
			acknowledgedCount += writer.acknowledgedCount
		}
	}
	t.Logf("%d acknowledged writes survived %d kills", acknowledgedCount, *killCount)
}

func TestFailingDiskRefusesTheWriteAndKeepsServingReads(t *testing.T) {
	t.Parallel()
	production := newInstallation(t)
	production.maxFileBlocks = "3000"
	production.startServer()
	production.signIn("ayesha@example.com")
	writer := newPaymentWriters(production, 2)[0]

	require.ErrorContains(t, writer.writeUntilError(), `503 {"code":"storage_failed"`)

	assert.NotEmpty(t, writer.acknowledgedStatuses)
	assert.Equal(t, writer.acknowledgedStatuses, writer.verifyPayments())
	require.NoError(t, store.CheckIntegrity(t.Context(), production.dataDirectory.DatabasePath()))
}
