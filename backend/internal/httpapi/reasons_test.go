package httpapi_test

import (
	"strings"
	"testing"

	"baari/internal/apitest"
)

func TestRejectionReversalAndUnlinkingNeedAReasonOf1To300Characters(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	rejection := apitest.Object{"paymentId": f.SubmitPayment(f.bilal, 1).LatestPayment.ID, "decision": "reject"}
	reviewPath := f.getContributionPath(f.bilal, 1) + "/review"
	reversalPath := "/payments/" + f.RecordCash(f.sana, 1).LatestPayment.ID + "/reverse"

	for path, body := range map[string]apitest.Object{reviewPath: rejection, reversalPath: {}, f.sana.Path() + "/unlink": {}} {
		f.Admin.Post(path, body).RequireFieldError("reason")
		for _, reason := range []string{" ", strings.Repeat("ع", 301)} {
			f.Admin.Post(path, body.Merge(apitest.Object{"reason": reason})).RequireFieldError("reason")
		}
		f.Admin.Post(path, body.Merge(apitest.Object{"reason": strings.Repeat("ع", 300)})).RequireSuccess()
	}
}
