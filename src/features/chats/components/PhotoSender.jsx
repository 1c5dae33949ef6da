import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button, ErrorBar, Notice } from '../../../components';
import { useLocale, useServices } from '../../../hooks';
import { PhotoPicker, PhotoReview } from '../../media';
import { useActiveProfile } from '../../session';

/** Picks a photo, shows it, and passes it to `onSend` once that is confirmed. */
export function PhotoSender({ onSend, onClose }) {
  const { t } = useLocale();
  const { preferences } = useServices();
  const profile = useActiveProfile();
  const hasSeenBlurNotice = useStore(
    preferences,
    state => state.hasSeenBlurNoticeByProfile[profile.id],
  );
  const [photo, setPhoto] = useState(null);

  const send = useMutation({
    mutationFn: () => onSend(photo),
    onSuccess() {
      preferences.setState(state => ({
        hasSeenBlurNoticeByProfile: {
          ...state.hasSeenBlurNoticeByProfile,
          [profile.id]: profile.photosBlurred,
        },
      }));
      onClose();
    },
  });

  if (!photo) {
    return <PhotoPicker onPick={([pickedPhoto]) => setPhoto(pickedPhoto)} onClose={onClose} />;
  }
  return (
    <PhotoReview title={t('chat.sendPhoto')} uri={photo.uri} onClose={onClose}>
      {profile.photosBlurred && !hasSeenBlurNotice && (
        <Notice icon="eye-outline" message={t('chat.photoIsClear')} />
      )}
      {send.error && <ErrorBar error={send.error} onRetry={send.mutate} />}
      <Button
        variant="gradient"
        icon="send"
        label={t('common.send')}
        isLoading={send.isPending}
        onPress={send.mutate}
      />
    </PhotoReview>
  );
}
