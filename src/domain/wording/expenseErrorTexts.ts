export const expenseErrorTexts = {
  amount_too_large: 'The amount can be up to 1,000,000.',
  unknown_receipt: 'That receipt can’t be attached. Add the photo again.',
  not_payer: 'Only the parent who paid can change an expense.',
  own_expense: 'Only your co-parent can accept or dispute your expense.',
  expense_revised: 'The expense was revised in the meantime. Please look at it again.',
  expense_agreed: 'The expense has already been accepted, so it can’t change.',
  expense_withdrawn: 'The expense has been withdrawn.',
  balance_changed: 'The balance has just changed. Check it, then confirm again.',
  not_creditor: 'Only the parent who was owed the money can mark it as not received.',
};
