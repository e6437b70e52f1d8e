export const childErrorTexts = {
  already_checked_in: 'Already checked in today — see you tomorrow',
  date_in_future: 'That day hasn’t come yet. Check the date on this phone.',
  packing_list_full: 'That list is full. Remove an item first.',
  routine_limit_reached: 'A child can have up to 20 routine cards.',
  pairing_code_not_valid: 'That code didn’t work. Ask your grown-up for a new one.',
};
