import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPublicName } from '../../components/account/publicName';
import { ReportSheet } from '../../components/reports/ReportSheet';
import { useReportSheet } from '../../components/reports/useReportSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { OptionRow } from '../../components/ui/OptionRow';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { SaleSheet } from './SaleSheet';
import type { ConversationProps } from './types';
import { useBlock } from './useConversationAction';

export type ChatMenuProps = ConversationProps & { onMakeOffer: () => void };

export function ChatMenu({
  conversation,
  onMakeOffer,
}: ChatMenuProps): ReactElement {
  const menu = useSheet();
  const blockSheet = useSheet();
  const saleSheet = useSheet();
  const report = useReportSheet();
  const block = useBlock(conversation);
  const isOffline = useAppSelector(selectIsOffline);
  const name = getPublicName(conversation.counterpart);
  const isBlocked = conversation.sendRestriction === 'recipient_blocked';
  const canMarkSold =
    conversation.role === 'seller' && conversation.listing.status === 'active';
  const onlineOnly = {
    isDisabled: isOffline,
    description: isOffline ? 'Needs a connection' : undefined,
  };
  const unblock = (): void => block.setEnabled(false);
  const openReport = (): void =>
    report.open({
      targetType: 'user',
      targetId: conversation.counterpart.id,
      conversationId: conversation.id,
    });
  return (
    <>
      <IconButton label="More options" icon={Ellipsis} onPress={menu.open} />
      <Sheet sheet={menu} title={name}>
        <View>
          {conversation.canMakeOffer && (
            <OptionRow
              label="Make an offer"
              icon={HandCoins}
              onPress={() => menu.closeThen(onMakeOffer)}
              {...onlineOnly}
            />
          )}
          {canMarkSold && (
            <OptionRow
              label="Mark Sold"
              icon={Tag}
              onPress={() => menu.closeThen(saleSheet.open)}
              {...onlineOnly}
            />
          )}
          <OptionRow
            label={isBlocked ? 'Unblock User' : 'Block User'}
            icon={Ban}
            onPress={() =>
              menu.closeThen(isBlocked ? unblock : blockSheet.open)
            }
            {...onlineOnly}
          />
          <OptionRow
            label="Report"
            icon={Flag}
            onPress={() => menu.closeThen(openReport)}
            {...onlineOnly}
          />
        </View>
      </Sheet>
      <SaleSheet sheet={saleSheet} conversation={conversation} />
      <ReportSheet controller={report} />
      <ConfirmSheet
        sheet={blockSheet}
        title={`Block ${name}?`}
        message="Neither of you will be able to send the other messages or offers, about any listing. You can unblock them later."
        confirmLabel="Block"
        offlineLabel="Connect to block"
        onConfirm={() => {
          blockSheet.close();
          block.setEnabled(true);
        }}
      />
    </>
  );
}
