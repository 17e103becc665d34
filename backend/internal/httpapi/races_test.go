package httpapi_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"baari/internal/apitest"
	"baari/internal/domain"
)

const concurrentRequestCount = 50

// sendConcurrently releases all requests at the same moment and counts the responses by status.
func sendConcurrently(send func(index int) *apitest.Response) map[int]int {
	statuses := make([]int, concurrentRequestCount)
	release := make(chan struct{})
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() {
			<-release
			statuses[index] = send(index).Status
		})
	}
	close(release)
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func assertSingleSuccess(t *testing.T, counts map[int]int, successStatus, failureStatus int) {
	t.Helper()
	assert.Equal(t, map[int]int{successStatus: 1, failureStatus: concurrentRequestCount - 1}, counts)
}

func TestConcurrentConfirmationsCreditOnce(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t, apitest.OnDisk).NewActiveCommittee()
	submitted := committee.SubmitPayment(committee.Members[0], 1, apitest.Object{"amountMinor": 100})

	counts := sendConcurrently(func(int) *apitest.Response { return postConfirmation(committee.Admin, submitted) })

	assertSingleSuccess(t, counts, http.StatusOK, http.StatusConflict)
	assert.EqualValues(t, 100, committee.GetContribution(committee.Members[0], 1).PaidMinor)
}

func TestConcurrentPayoutsAdvanceOneRound(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t, apitest.OnDisk).NewActiveCommittee()
	committee.CollectRound(1)
	path := committee.GetRoundPath(1) + "/payout"

	counts := sendConcurrently(func(int) *apitest.Response {
		return committee.Admin.Post(path, apitest.Object{"paidOutAt": apitest.Today})
	})

	assertSingleSuccess(t, counts, http.StatusOK, http.StatusConflict)
	assert.Equal(t, 2, committee.GetDetail().CurrentRound)
}

func submitConcurrently(t *testing.T, fields apitest.Object) map[int]int {
	s := apitest.NewServer(t, apitest.OnDisk)
	committee := s.NewActiveCommittee()
	member := committee.Members[0]
	path := "/contributions/" + committee.GetContribution(member, 1).ID + "/payments"

	counts := sendConcurrently(func(int) *apitest.Response { return member.Post(path, apitest.NewPaymentForm(t, fields)) })

	assert.Len(t, committee.GetContribution(member, 1).Payments, 1)
	assert.Len(t, s.ListProofFiles(), filesPerProof)
	return counts
}

func TestConcurrentSubmissionsStoreOnePayment(t *testing.T) {
	t.Parallel()
	assertSingleSuccess(t, submitConcurrently(t, nil), http.StatusCreated, http.StatusConflict)
}

func TestConcurrentRetriesOfOneSubmissionAllSucceed(t *testing.T) {
	t.Parallel()
	assert.Equal(t, map[int]int{http.StatusCreated: concurrentRequestCount}, submitConcurrently(t, apitest.Object{"id": domain.NewID()}))
}

func TestConcurrentPartPaymentsNeverExceedTheContribution(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t, apitest.OnDisk).NewActiveCommittee()
	path := "/contributions/" + committee.GetContribution(committee.Members[0], 1).ID + "/cash-payments"

	counts := sendConcurrently(func(int) *apitest.Response {
		return committee.Admin.Post(path, apitest.NewCashPayment(apitest.Object{"amountMinor": 600_000}))
	})

	assertSingleSuccess(t, counts, http.StatusCreated, http.StatusUnprocessableEntity)
}

func TestConcurrentStartsCreateOneSchedule(t *testing.T) {
	t.Parallel()
	committee := apitest.NewServer(t, apitest.OnDisk).NewUser("Ayesha").CreateCommittee(apitest.Object{"slotCount": 2})
	committee.AddNameOnlyMember("Ali")

	counts := sendConcurrently(func(int) *apitest.Response { return committee.Admin.Post(committee.Path+"/start", nil) })

	assertSingleSuccess(t, counts, http.StatusOK, http.StatusConflict)
	assert.Len(t, committee.GetDetail().Rounds, 2)
}

func TestConcurrentApprovalsFillTheLastSlotOnce(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, apitest.OnDisk)
	committee := s.NewUser("Ayesha").CreateCommittee(apitest.Object{"slotCount": 2})
	var applicants []apitest.Member
	for range concurrentRequestCount {
		applicants = append(applicants, committee.RequestJoin(s.NewUser("Ali")))
	}

	counts := sendConcurrently(func(index int) *apitest.Response {
		return committee.Admin.Post(applicants[index].Path()+"/approve", nil)
	})

	assertSingleSuccess(t, counts, http.StatusOK, http.StatusUnprocessableEntity)
	assert.Len(t, committee.GetLedger().Rows, 2)
}

func TestConcurrentVerificationsUseASignInCodeOnce(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, apitest.OnDisk)
	code := issueCode(s, "sana@example.com")

	counts := sendConcurrently(func(index int) *apitest.Response {
		return verifyCode(newClientAt(s, fmt.Sprint("192.0.2.", index+1)), "sana@example.com", code)
	})

	assertSingleSuccess(t, counts, http.StatusOK, http.StatusUnprocessableEntity)
}
