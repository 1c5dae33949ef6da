import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import styled from 'styled-components/native';
import { AbsoluteFill, Button, ErrorBar } from '../../../components';
import { useLocale, useServices } from '../../../hooks';
import { colors, radii, spacing } from '../../../theme';
import { CameraOverlay, PhotoReview } from '../../media';
import { useActiveProfile } from '../../session';
import { PoseDrawing } from './PoseDrawing';

const FaceGuide = styled.View`
  width: 56%;
  aspect-ratio: 0.76;
  border: 3px dashed ${colors.onColor};
  border-radius: ${radii.pill}px;
`;

const PoseHint = styled.View`
  position: absolute;
  margin: ${spacing.sm}px;
`;

/** Takes the selfie with the front camera, shows it, and submits it. */
export function SelfieCapture({ pose, onPoseExpired, onClose }) {
  const { t, formatChoice } = useLocale();
  const { api, session, uploads } = useServices();
  const profile = useActiveProfile();
  const [selfie, setSelfie] = useState(null);
  const title = formatChoice('pose', pose);

  const submit = useMutation({
    async mutationFn() {
      const file = await uploads.storePhoto(selfie);
      const selfieKey = await uploads
        .uploadFile(file, 'selfie')
        .finally(() => uploads.deleteFile(file));
      await api.post(`${profile.path}/verification`, { selfieKey });
      await session.refreshAccount();
    },
    onError: error => error.code === 'pose_expired' && onPoseExpired(),
  });

  if (!selfie) {
    return (
      <CameraOverlay isSelfie title={title} onCapture={setSelfie} onClose={onClose}>
        <AbsoluteFill>
          <FaceGuide />
        </AbsoluteFill>
        <PoseHint>
          <PoseDrawing pose={pose} size={84} />
        </PoseHint>
      </CameraOverlay>
    );
  }
  return (
    <PhotoReview title={title} uri={selfie.uri} onClose={onClose}>
      {submit.error && <ErrorBar error={submit.error} onRetry={submit.mutate} />}
      <Button
        variant="gradient"
        label={t('verification.submit')}
        isLoading={submit.isPending}
        onPress={submit.mutate}
      />
      <Button variant="outline" label={t('verification.retake')} onPress={() => setSelfie(null)} />
    </PhotoReview>
  );
}
