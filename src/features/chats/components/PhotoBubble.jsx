import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { PhotoViewer, Tag, Touchable } from '../../../components';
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

/** A received photo stays covered, and is not downloaded, until it is tapped. */
export function PhotoBubble({ message, isOwn }) {
  const { t } = useLocale();
  const { getMediaUri } = useServices().chatMedia;
  const [uri, setUri] = useState(null);
  const [isViewing, setIsViewing] = useState(false);
  const shownUri = uri ?? message.previewUri;

  useEffect(() => {
    if (isOwn) getMediaUri(message).then(setUri, ignoreError);
  }, [getMediaUri, isOwn, message]);

  const open = useAction(async () => {
    setUri(await getMediaUri(message));
    setIsViewing(true);
  });

  return (
    <>
      <Frame as={Touchable} $isOwn={isOwn} aria-label={t('photos.photo')} onPress={open.run}>
        {shownUri && <Image source={{ uri: shownUri }} style={StyleSheet.absoluteFill} />}
        {open.isPending && <ActivityIndicator aria-hidden color={colors.onColor} />}
        {!uri && !open.isPending && (
          <Tag isLarge tone="scrim" icon="image-outline" label={t('chat.tapToView')} />
        )}
      </Frame>
      {isViewing && (
        <PhotoViewer
          photos={[{ fullUrl: uri, isPrivate: true }]}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}
