import { View } from 'react-native';
import { ListRow, Sheet } from '../../../components';
import { useLocale, useServices, useSheet } from '../../../hooks';
import { removeMembers } from '../../members';
import { useActiveProfile } from '../../session';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

/** The menu of a profile, an interest or a chat: any rows in `children`, then Report and Block. */
export function SafetyMenu({ member, chatId, onBlock, onClose, children }) {
  const { t } = useLocale();
  const { queryClient } = useServices();
  const profile = useActiveProfile();
  const sheet = useSheet();
  const memberPath = `${profile.path}/members/${member.id}`;
  const canBlock = !member.hasLeft;

  // The server announces the block too, but the socket may be down.
  function handleBlock() {
    onBlock?.();
    removeMembers(queryClient, [member.id]);
  }

  if (sheet.name === 'report') {
    return (
      <ReportSheet
        member={member}
        path={`${memberPath}/report`}
        chatId={chatId}
        canBlock={canBlock}
        onBlock={handleBlock}
        onClose={onClose}
      />
    );
  }
  if (sheet.name === 'block') {
    return (
      <BlockSheet
        member={member}
        path={`${memberPath}/block`}
        onBlock={handleBlock}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={member.firstName ?? t('member.left')} onClose={onClose}>
      <View>
        {children}
        <ListRow
          icon="flag-outline"
          label={t('report.action')}
          onPress={() => sheet.open('report')}
        />
        {canBlock && (
          <ListRow
            isDanger
            icon="ban-outline"
            label={t('block.action')}
            onPress={() => sheet.open('block')}
          />
        )}
      </View>
    </Sheet>
  );
}
