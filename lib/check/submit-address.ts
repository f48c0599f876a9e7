const EMAIL_ADDRESS = /^[^\s@/:]+@[^\s@/]+$/;

/** Returns the URL that opens the brief's submit address. Anything but an email address opens as a web page. */
export function getSubmitUrl(address: string): string {
  if (EMAIL_ADDRESS.test(address)) return `mailto:${address}`;
  return /^https?:\/\//i.test(address) ? address : `https://${address}`;
}
