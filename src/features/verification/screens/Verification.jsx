import { useState } from 'react';
import {
  Button,
  Center,
  EmptyState,
  Heading,
  Notice,
  ScrollScreen,
  showBanner,
  TitleBlock,
} from '../../../components';
import { useAction, useLocale, usePlatform, useServices, useSheet } from '../../../hooks';
import { PermissionSheet } from '../../media';
import { useActiveProfile } from '../../session';
import { PoseDrawing } from '../components/PoseDrawing';
import { SelfieCapture } from '../components/SelfieCapture';

const STATUS_ICONS = {
  none: 'scan-outline',
  pending: 'hourglass-outline',
  verified: 'checkmark-circle-outline',
  rejected: 'refresh-outline',
};

function PoseStep({ pose, context, onPoseExpired }) {
  const { t, formatChoice } = useLocale();
  const { permissions } = usePlatform();
  const sheet = useSheet();
  const openCamera = useAction(async () => {
    sheet.open(
      (await permissions.requestPermission('camera')) === 'granted' ? 'camera' : 'permission',
    );
  });

  return (
    <ScrollScreen
      footer={
        <Button
          variant="gradient"
          icon="camera-outline"
          label={t('verification.openCamera')}
          onPress={openCamera.run}
        />
      }
    >
      <TitleBlock
        title={t('verification.poseTitle')}
        subtitle={t('verification.poseMessage', { context })}
      />
      <Center $gap={20}>
        <PoseDrawing pose={pose} size={240} />
        <Heading variant="subheading" align="center">
          {formatChoice('pose', pose)}
        </Heading>
      </Center>
      {sheet.name === 'camera' && (
        <SelfieCapture pose={pose} onPoseExpired={onPoseExpired} onClose={sheet.close} />
      )}
      {sheet.name === 'permission' && <PermissionSheet permission="camera" onClose={sheet.close} />}
    </ScrollScreen>
  );
}

function VerificationFlow({ profile: { path, context, verification, rejectReason } }) {
  const { t, formatChoice } = useLocale();
  const { api } = useServices();
  const [pose, setPose] = useState(null);
  const start = useAction(async () =>
    setPose((await api.post(`${path}/verification/pose`)).poseCode),
  );

  function restartFlow() {
    setPose(null);
    showBanner({ icon: 'time-outline', title: t('errors.pose_expired') });
  }

  if (pose) return <PoseStep pose={pose} context={context} onPoseExpired={restartFlow} />;

  const canStart = verification === 'none' || verification === 'rejected';
  const startLabel = verification === 'none' ? t('verification.start') : t('verification.tryAgain');
  return (
    <ScrollScreen
      footer={
        canStart && (
          <Button
            variant="gradient"
            label={startLabel}
            isLoading={start.isPending}
            onPress={start.run}
          />
        )
      }
    >
      <EmptyState
        icon={STATUS_ICONS[verification]}
        title={
          verification === 'none'
            ? t('verification.title')
            : t(`verification.status.${verification}`)
        }
        message={
          rejectReason
            ? formatChoice('rejectReason', rejectReason)
            : t(`verification.messages.${verification}`, { context })
        }
      />
      {verification !== 'verified' && (
        <Notice tone="neutral" icon="lock-closed-outline" message={t('verification.privacy')} />
      )}
    </ScrollScreen>
  );
}

export function Verification() {
  const profile = useActiveProfile();
  // Each change of status starts the flow afresh.
  return <VerificationFlow key={profile.verification} profile={profile} />;
}
