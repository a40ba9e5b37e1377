import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { AdSlotProps } from '../../platform/ads';
import { useListBannersQuery } from '../../services/api/bannersApi';
import { ReportButton } from '../reports/ReportButton';
import { useShowToast } from '../ui/Toast';
import { AdCard } from './AdCard';

/** Scrolling mounts slots all the time, so banners stay fresh for longer than other data. */
const FRESHNESS_SECONDS = 10 * 60;

/** The AdSlot of release builds: the operator's banners in rotation, or nothing. */
export function BannerAdSlot({ slotIndex }: AdSlotProps): ReactElement | null {
  const showToast = useShowToast();
  const { data } = useListBannersQuery(undefined, {
    refetchOnMountOrArgChange: FRESHNESS_SECONDS,
  });
  const banner = data?.items[slotIndex % data.items.length];
  if (!banner) {
    return null;
  }
  const openBanner = (): void => {
    Linking.openURL(banner.url).catch(() =>
      showToast({ message: 'We couldn’t open that link.', isError: true }),
    );
  };
  return (
    <AdCard
      headline={banner.headline}
      actionLabel={banner.actionLabel}
      imageUrl={banner.imageUrl}
      onAction={openBanner}
      labelAccessory={
        <ReportButton
          variant="compact"
          target={{ targetType: 'ad', targetId: banner.id }}
        />
      }
    />
  );
}
