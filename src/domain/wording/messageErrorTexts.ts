export const messageErrorTexts = {
  edit_window_closed: 'A message can only be edited for 5 minutes after it is sent.',
  not_author: 'Only the parent who wrote a message can edit it.',
  no_recipient: 'Your co-parent is no longer in the family.',
  attachment_not_found: 'What you attached has been deleted.',
};
