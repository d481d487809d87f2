export const accountErrors = {
  contact_unchanged: 'Your account already has this one. Enter a different one.',
  contact_in_use:
    'This belongs to another Liwan account. Use a different one, or sign in to that account and change it there first.',
};
