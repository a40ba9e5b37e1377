import type { SharedLink } from '../../src/platform/sharing';

/** Tests and developers read the link from localStorage. */
export function shareLink(link: SharedLink): Promise<void> {
  localStorage.setItem('preview.sharedLink', JSON.stringify(link));
  return Promise.resolve();
}
