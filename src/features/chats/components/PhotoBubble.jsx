import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Tag, Touchable } from '../../../components';
import { useAction, useLocale, useServices } from '../../../hooks';
import { ignoreError } from '../../../services/ignoreError';
import { colors } from '../../../theme';
import { Bubble } from './Bubble';

const Frame = styled(Bubble)`
  align-items: center;
  justify-content: center;
  width: 200px;
  height: 180px;
  overflow: hidden;
  background-color: ${colors.fill};
`;

/** A received photo stays covered, and is not downloaded, until it is first tapped. */
export function PhotoBubble({ message, isOwn, onViewPhoto }) {
  const { t } = useLocale();
  const { findMediaUri, getMediaUri } = useServices().chats.media;
  const [uri, setUri] = useState(null);
  const shownUri = uri ?? message.previewUri;
  const loadUri = isOwn ? getMediaUri : findMediaUri;

  useEffect(() => {
    if (!uri) loadUri(message).then(setUri, ignoreError);
  }, [loadUri, message, uri]);

  const open = useAction(async () => {
    const storedUri = await getMediaUri(message);
    setUri(storedUri);
    onViewPhoto(storedUri);
  });

  return (
    <Frame as={Touchable} $isOwn={isOwn} aria-label={t('photos.photo')} onPress={open.run}>
      {shownUri && (
        <Image source={{ uri: shownUri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {open.isPending && <ActivityIndicator aria-hidden color={colors.onColor} />}
      {!uri && !open.isPending && (
        <Tag isLarge tone="scrim" icon="image-outline" label={t('chat.tapToView')} />
      )}
    </Frame>
  );
}
