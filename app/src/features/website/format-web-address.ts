export function formatWebAddress(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
