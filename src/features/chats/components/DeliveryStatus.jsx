import { useStore } from 'zustand';
import { Button, Icon, IconButton, Row, Text } from '../../../components';
import { useLocale, useServices } from '../../../hooks';

const Caption = props => <Text variant="caption" color="textMuted" {...props} />;

function FailureStatus({ entry }) {
  const { t, formatError, formatFacts } = useLocale();
  const { outbox } = useServices().chats;
  const canRetry = entry.file && !['chat_ended', 'file_missing'].includes(entry.errorCode);
  return (
    <Row>
      <Caption role="alert" color="danger" align="right">
        {formatFacts([t('chat.notSent'), formatError({ code: entry.errorCode })])}
      </Caption>
      {canRetry && (
        <Button
          isCompact
          variant="soft"
          label={t('common.retry')}
          onPress={() => outbox.retryUpload(entry)}
        />
      )}
      <IconButton
        variant="plain"
        size={44}
        icon="trash-outline"
        label={t('common.discard')}
        onPress={() => outbox.discardEntries(({ clientId }) => clientId === entry.clientId)}
      />
    </Row>
  );
}

function PendingStatus({ entry }) {
  const { t } = useLocale();
  const progress = useStore(
    useServices().chats.outbox.store,
    state => state.progressById[entry.clientId] ?? 0,
  );
  return (
    <Row $gap={4}>
      <Caption>
        {entry.status === 'uploading'
          ? t('common.uploading', { percent: Math.round(progress * 100) })
          : t('chat.waiting')}
      </Caption>
      <Icon name="time-outline" size={14} color="textMuted" />
    </Row>
  );
}

/** The line under a bubble. Only an outbox entry has a `status`. */
export function DeliveryStatus({ message, showsMarks, isRead }) {
  const { t, formatTime } = useLocale();
  if (message.status === 'failed') return <FailureStatus entry={message} />;
  if (message.status) return <PendingStatus entry={message} />;

  const mark = isRead
    ? { name: 'checkmark-done', color: 'deepRose', label: t('chat.read') }
    : { name: 'checkmark', color: 'textMuted', label: t('chat.sent') };
  return (
    <Row $gap={4}>
      <Caption>{formatTime(message.sentAt)}</Caption>
      {showsMarks && <Icon size={15} {...mark} />}
    </Row>
  );
}
