import { periods } from '../../api/generated/periods';

export const accountErrorTexts = {
  invalid_email: 'Enter an e-mail address like you@example.com.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  wrong_credentials: 'That e-mail and password don’t match. Try again, or ask for a sign-in link.',
  wrong_password: 'That password isn’t right.',
  link_not_valid: 'That sign-in link has expired or was already used. Ask for a new one.',
  unauthenticated: 'Please sign in again. Any changes waiting to sync have been kept.',
  access_revoked:
    'This phone no longer has access to the family, so its copy of your records has been removed.',
  left_family: 'You have left the family. You can start another, or join with a new code.',
  deletion_requested: `Your account is closed. Your data will be erased in ${periods.DeletionRequest.purgeDelayDays} days.`,
  color_taken: 'Your co-parent has that colour. Choose another.',
  undo_not_available: `A join can only be undone within ${periods.Parent.undoJoinHours} hours.`,
  invite_not_valid: 'Invite not valid',
  own_invite: 'This is your own invite. Send it to your co-parent.',
  already_in_family: 'You’re already in a family.',
  family_full: 'Your family already has two parents.',
  child_limit_reached: 'A family can have up to 6 children.',
  birth_year_in_future: 'The birth year can’t be in the future.',
  restore_period_ended: `A child can only be restored for ${periods.Child.restoreDays} days.`,
};
