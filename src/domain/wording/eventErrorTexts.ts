export const eventErrorTexts = {
  not_owner: 'Only the parent who added a reminder can make it personal.',
};
