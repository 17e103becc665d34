package service

import (
	"cmp"
	"context"
	"slices"

	"baari/internal/domain"
)

// ListReminderRules returns the committee-wide rules and the user's personal ones.
func (s *Service) ListReminderRules(ctx context.Context, userID, committeeID string) ([]domain.ReminderRule, error) {
	if err := domain.ValidateID("committeeId", committeeID); err != nil {
		return nil, err
	}
	return runTransaction(ctx, s.read, func(tx *transaction) ([]domain.ReminderRule, error) {
		if _, err := tx.openCommittee(userID, committeeID); err != nil {
			return nil, err
		}
		rules, err := tx.ListReminderRules(committeeID)
		return slices.DeleteFunc(rules, func(rule domain.ReminderRule) bool { return !rule.AppliesTo(userID) }), err
	})
}

// CreateReminderRule stores rule. Repeating its ID returns the stored rule.
func (s *Service) CreateReminderRule(ctx context.Context, userID string, rule domain.ReminderRule) (*domain.ReminderRule, error) {
	if err := rule.Validate(); err != nil {
		return nil, err
	}
	rule.CreatedBy = userID
	if rule.Scope == domain.ReminderScopePersonal {
		rule.OwnerUserID = domain.NullableID(userID)
	}
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.ReminderRule, error) {
		sc, err := tx.openReminderRule(userID, rule)
		if err != nil {
			return nil, err
		}
		existing, err := tx.GetReminderRule(rule.ID)
		isReplay, err := detectReplay(err, existing.CreatedBy == userID && existing.CommitteeID == rule.CommitteeID)
		if err != nil || isReplay {
			return &existing, err
		}
		committeeRules, err := tx.ListReminderRules(rule.CommitteeID)
		if err := cmp.Or(err, sc.Committee.CheckOpen(), rule.CheckLimit(committeeRules)); err != nil {
			return nil, err
		}
		rule.EffectiveAt = tx.now
		sc.publishRuleChange(rule)
		return &rule, tx.InsertReminderRule(rule)
	})
}

// UpdateReminderRule changes a rule. A round for which it has already fired is not reminded again.
func (s *Service) UpdateReminderRule(ctx context.Context, userID, ruleID string, patch domain.ReminderRulePatch) (*domain.ReminderRule, error) {
	return s.changeReminderRule(ctx, userID, ruleID, patch.Apply)
}

// DeleteReminderRule removes a rule and returns it, disabled.
func (s *Service) DeleteReminderRule(ctx context.Context, userID, ruleID string) (*domain.ReminderRule, error) {
	return s.changeReminderRule(ctx, userID, ruleID, func(rule domain.ReminderRule) domain.ReminderRule {
		rule.Enabled, rule.Deleted = false, true
		return rule
	})
}

func (s *Service) changeReminderRule(
	ctx context.Context, userID, ruleID string, change func(domain.ReminderRule) domain.ReminderRule,
) (*domain.ReminderRule, error) {
	return runTransaction(ctx, s.write, func(tx *transaction) (*domain.ReminderRule, error) {
		stored, err := tx.GetReminderRule(ruleID)
		if err != nil {
			return nil, err
		}
		if stored.Deleted {
			return nil, domain.ErrNotFound
		}
		sc, err := tx.openReminderRule(userID, stored)
		if err != nil {
			return nil, err
		}
		rule := change(stored)
		if err := cmp.Or(rule.Validate(), sc.Committee.CheckOpen()); err != nil {
			return nil, err
		}
		if rule == stored {
			return &rule, nil
		}
		rule.EffectiveAt = tx.now
		sc.publishRuleChange(rule)
		return &rule, tx.UpdateReminderRule(rule)
	})
}

func (tx *transaction) openReminderRule(userID string, rule domain.ReminderRule) (*scope, error) {
	sc, err := tx.openCommittee(userID, rule.CommitteeID)
	if err != nil {
		return nil, err
	}
	return sc, sc.CheckManageReminderRule(rule)
}

// publishRuleChange queues a live update for the users whose local notifications depend on rule.
func (sc *scope) publishRuleChange(rule domain.ReminderRule) {
	members := sc.Roster.Active().Filter(func(m *domain.Membership) bool { return rule.AppliesTo(m.UserID) })
	sc.publishChange(sc.Committee.ID, members.UserIDs()...)
}

func (tx *transaction) createDefaultReminderRules(committee *domain.Committee) error {
	for _, rule := range domain.NewDefaultReminderRules(committee) {
		if err := tx.InsertReminderRule(rule); err != nil {
			return err
		}
	}
	return nil
}
