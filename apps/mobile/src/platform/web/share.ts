import type { ShareMethod } from '../services';

export async function shareText(text: string): Promise<ShareMethod> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'clipboard';
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
  return 'sheet';
}
