import Share from 'react-native-share';

import type { SharedLink } from '../sharing';

/** Sends no message beside the link, so that messengers show the page's preview. */
export async function shareLink({ title, url }: SharedLink): Promise<void> {
  await Share.open({ url, title, subject: title, failOnCancel: false });
}
