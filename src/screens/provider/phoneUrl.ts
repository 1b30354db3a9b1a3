/** "(312) 555-0142 ext. 7" as "tel:3125550142,7"; the comma makes the dialler pause. */
export function buildPhoneUrl(phone: string): string {
  const dialString = phone.replace(/ext|x/i, ',').replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}
