package demo

import "baari/internal/domain"

// The names of the members who have an account. Any other name in a scenario is a name-only member.
const (
	ayesha  = "Ayesha Khan"
	bilal   = "Bilal Ahmed"
	sana    = "Sana Malik"
	nasreen = "نسرین بی بی"
	hamza   = "Hamza Ali"
	zara    = "Zara Sheikh"
)

// account describes a user. latinName is set for a user who reads Urdu, and appears on receipts.
type account struct{ name, latinName, email, phone string }

var accounts = []account{
	{name: ayesha, email: "ayesha@example.com", phone: "+923001234567"},
	{name: bilal, email: "bilal@example.com", phone: "+923211234567"},
	{name: sana, email: "sana@example.com", phone: "+923331234567"},
	{name: nasreen, latinName: "Nasreen Bibi", email: "nasreen@example.com", phone: "+923451234567"},
	{name: hamza, email: "hamza@example.com"},
	{name: zara, email: "zara@example.com", phone: "+923121234567"},
}

// scenario describes a committee as it is today. Its earlier rounds were all paid on time.
type scenario struct {
	name, admin, instructions string
	rupees                    int64
	frequency                 domain.Frequency
	// members are in payout order.
	members []string
	// payers maps a name-only member to the member who pays for the slot.
	payers map[string]string
	// applicants have pending requests, and freeSlotCount slots are unfilled. Both apply to drafts.
	applicants    []string
	freeSlotCount int
	// importedAtRound is 0 for a committee that began as a draft in the app.
	importedAtRound int
	arrears         []domain.UnpaidContribution
	// currentRound is 0 for a draft and the slot count plus 1 for a completed committee.
	currentRound int
	// dueInDays is the number of days from today to the due date of currentRound, or of a draft's round 1.
	dueInDays int
	// covers maps a member to the member who paid instead in the previous round.
	covers map[string]string
	// payments are those of the current round, oldest first.
	payments    []payment
	isCancelled bool
}

// payment describes how a member pays: by proof with an account, and in cash without one.
type payment struct {
	member string
	// rupees is 0 for the full amount.
	rupees       int64
	isUnreviewed bool
	rejectReason string
	// reusesReference repeats the member's reference from the previous round.
	reusesReference bool
	creditor        string
}

var scenarios = []scenario{
	{
		name: "Family Committee", admin: ayesha, instructions: "JazzCash 0300 1234567",
		rupees: 10_000, frequency: domain.FrequencyMonthly, currentRound: 4, dueInDays: 1,
		members: []string{ayesha, bilal, nasreen, sana, hamza, zara, "Farah Iqbal", "Omar Raza", "Rukhsana Begum", "Tariq Mehmood"},
		payers:  map[string]string{"Rukhsana Begum": sana},
		covers:  map[string]string{"Omar Raza": ayesha},
		payments: []payment{
			{member: ayesha}, {member: "Tariq Mehmood"}, {member: "Farah Iqbal"}, {member: "Rukhsana Begum"}, {member: "Omar Raza"},
			{member: hamza, rejectReason: "This transfer has not reached my account. Please check the number."},
			{member: bilal, isUnreviewed: true, reusesReference: true},
			{member: zara, isUnreviewed: true},
		},
	},
	{
		name: "Office Committee", admin: bilal, instructions: "Meezan Bank 0101 0123456789, Bilal Ahmed",
		rupees: 5_000, frequency: domain.FrequencyMonthly, importedAtRound: 6, currentRound: 7, dueInDays: 3,
		members: []string{
			bilal, "Imran Qureshi", "Mehwish Noor", "Kashif Butt", "Saima Akhtar", "Adnan Siddiqui",
			"Hina Javed", "Usman Ghani", ayesha, "Faisal Mirza", hamza, "Rabia Anwar",
		},
		arrears:  []domain.UnpaidContribution{{PayoutRound: 10, RoundNumber: 5}},
		payments: []payment{{member: bilal}, {member: "Imran Qureshi"}, {member: "Saima Akhtar"}, {member: "Usman Ghani", rupees: 3_000}},
	},
	{
		name: "Bazaar Weekly", admin: sana, instructions: "Easypaisa 0333 1234567",
		rupees: 2_000, frequency: domain.FrequencyWeekly, currentRound: 6, dueInDays: 5,
		members:  []string{sana, ayesha, "Shazia Parveen", "Asif Darzi", bilal, "Nadia Hussain", "Yasmeen Akram", "Rashid Bhai"},
		payments: []payment{{member: "Asif Darzi"}, {member: bilal, rupees: 1_200}, {member: ayesha, isUnreviewed: true}},
	},
	{
		name: "Cousins Committee", admin: ayesha, instructions: "JazzCash 0300 1234567",
		rupees: 15_000, frequency: domain.FrequencyFortnightly, currentRound: 2, dueInDays: 6,
		members:  []string{ayesha, zara, "Maryam Khan", "Danish Khan", "Iqra Saleem"},
		payments: []payment{{member: ayesha}, {member: "Maryam Khan"}, {member: "Iqra Saleem"}, {member: "Danish Khan"}},
	},
	{
		name: "محلہ کمیٹی", admin: nasreen, instructions: "ایزی پیسہ 03451234567 پر بھیجیں یا گھر آ کر نقد دے جائیں۔",
		rupees: 3_000, frequency: domain.FrequencyMonthly, importedAtRound: 2, currentRound: 3, dueInDays: -4,
		members: []string{nasreen, "زبیدہ خالہ", "شمیم اختر", "رضیہ سلطانہ", sana, "کوثر پروین", "بشریٰ باجی", "فرزانہ یاسمین"},
		payers:  map[string]string{"فرزانہ یاسمین": nasreen},
		covers:  map[string]string{"کوثر پروین": nasreen},
		payments: []payment{
			{member: nasreen}, {member: "زبیدہ خالہ"}, {member: "بشریٰ باجی"},
			{member: "رضیہ سلطانہ", rupees: 2_000}, {member: sana, isUnreviewed: true},
		},
	},
	{
		name: "Eid Committee", admin: ayesha, instructions: "JazzCash 0300 1234567",
		rupees: 8_000, frequency: domain.FrequencyMonthly, dueInDays: 20,
		members: []string{ayesha, sana, bilal, "Farah Iqbal"}, applicants: []string{hamza}, freeSlotCount: 2,
	},
	{
		name: "Wedding Fund", admin: sana, instructions: "Easypaisa 0333 1234567",
		rupees: 25_000, frequency: domain.FrequencyMonthly, currentRound: 5, dueInDays: -20,
		members: []string{sana, "Nadia Hussain", ayesha, "Shazia Parveen"},
	},
	{
		name: "Cricket Club", admin: bilal,
		rupees: 4_000, frequency: domain.FrequencyMonthly, currentRound: 3, dueInDays: -40, isCancelled: true,
		members:  []string{"Kashif Butt", bilal, "Waqas Dar", ayesha, "Junaid Awan", "Shoaib Rana"},
		payments: []payment{{member: bilal}, {member: "Junaid Awan"}},
	},
}
