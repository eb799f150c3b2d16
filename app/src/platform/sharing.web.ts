export const copyText = (text: string): Promise<void> => navigator.clipboard.writeText(text);

export async function shareLink(url: string): Promise<boolean> {
  if (!navigator.share) return false;
  // Closing the sheet rejects, and is no error.
  await navigator.share({ url }).catch(() => {});
  return true;
}
