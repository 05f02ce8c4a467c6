export function shareUrl(publicUrl: string, slug: string): string {
  return `${publicUrl}/s/${slug}`;
}
