export const accountErrorTexts = {
  invalid_email: 'Enter an e-mail address like you@example.com.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  wrong_credentials: "That e-mail and password don't match. Try again, or ask for a sign-in link.",
  wrong_password: "That password isn't right.",
  link_not_valid: 'That sign-in link has expired or was already used. Ask for a new one.',
  unauthenticated: 'Please sign in again. Any changes waiting to sync have been kept.',
  access_revoked:
    'This phone no longer has access to the family, so its copy of your records has been removed.',
  invite_not_valid: 'Invite not valid',
  own_invite: 'This is your own invite. Send it to your co-parent.',
  already_in_family: "You're already in a family.",
  family_full: 'Your family already has two parents.',
  child_limit_reached: 'A family can have up to 6 children.',
  birth_year_in_future: "The birth year can't be in the future.",
  restore_period_ended: 'A child can only be restored for 30 days.',
};
