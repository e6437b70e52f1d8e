import { accountErrorTexts } from './accountErrorTexts';
import { childErrorTexts } from './childErrorTexts';
import { custodyErrorTexts } from './custodyErrorTexts';
import { eventErrorTexts } from './eventErrorTexts';
import { expenseErrorTexts } from './expenseErrorTexts';
import { messageErrorTexts } from './messageErrorTexts';
import { photoErrorTexts } from './photoErrorTexts';

const errorTexts: Record<string, string> = {
  unreachable: "Can't connect, try again",
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  required: 'Please fill this in.',
  too_long: 'This is too long.',
  too_short: 'This is too short.',
  too_big: 'This is too large.',
  too_small: 'This is too small.',
  invalid_value: 'This isn’t valid. Please check it.',
  invalid_characters: 'This has a character that can’t be saved. Try typing it again.',
  not_found: 'It has been deleted.',
  stale_write: 'Someone changed it after you did, so their version was kept.',
  dependency_refused: 'It depended on another change that couldn’t be saved.',
  unknown_child: 'One of the children is no longer in the family.',
  unknown_parent: 'One of the parents is no longer in the family.',
  date_in_past: 'That date has already passed.',
  end_before_start: 'The end can’t be before the start.',
  export_too_large: 'That is too much for one file. Choose a shorter period.',
  ...accountErrorTexts,
  ...custodyErrorTexts,
  ...childErrorTexts,
  ...photoErrorTexts,
  ...expenseErrorTexts,
  ...messageErrorTexts,
  ...eventErrorTexts,
};

/** The user's wording for an error code of the server or of a form. */
export function getErrorText(code: string): string {
  return errorTexts[code] ?? 'Something went wrong. Please try again.';
}
