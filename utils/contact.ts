const UAE_MOBILE_PATTERN = /^(\+971)(\d{2})(\d{3})(\d{4})$/;

/** Groups a UAE mobile number with no-break spaces. Any other number or email address is unchanged. */
export function formatContact(contact: string): string {
  return contact.replace(UAE_MOBILE_PATTERN, '$1\u00a0$2\u00a0$3\u00a0$4');
}
