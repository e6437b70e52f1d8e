export const custodyErrorTexts = {
  own_proposal: 'Only your co-parent can answer your proposal.',
  not_proposer: 'Only the parent who proposed it can withdraw it.',
  already_decided: 'That proposal had already been answered or withdrawn.',
  proposal_expired: 'That proposal has expired.',
  range_too_long: 'An override can cover up to a year.',
  ranges_overlap: 'The two parts of an exchange can’t share a night.',
  rule_not_active: 'That holiday has already been ended.',
};
