import { useMutation } from '@tanstack/react-query';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
} from 'react-native-reanimated';
import { IconButton } from '../../../components';
import { useAction, useLocale, useServices } from '../../../hooks';
import { invalidatePath } from '../../../services/queryCache';
import { SPRING } from '../../../theme';
import { useActiveProfile } from '../../session';
import { updateMember } from '../memberCache';

export function LikeButton({ member, size = 50, style }) {
  const { t } = useLocale();
  const { api, queryClient } = useServices();
  const { path: profilePath } = useActiveProfile();
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // The scope sends requests in turn, so that the last of several quick taps decides.
  const { mutateAsync: sendRequest } = useMutation({
    mutationFn: request => api.request(request),
    scope: { id: 'likes' },
  });

  const setLike = useAction(async ({ memberId, isLiked }) => {
    updateMember(queryClient, { profilePath, memberId, changes: { isLiked } });
    try {
      await sendRequest({
        method: isLiked ? 'put' : 'delete',
        url: `${profilePath}/members/${memberId}/like`,
      });
    } catch (error) {
      updateMember(queryClient, { profilePath, memberId, changes: { isLiked: !isLiked } });
      throw error;
    }
    invalidatePath(queryClient, `${profilePath}/explore/liked`);
  });

  function toggleLike() {
    scale.set(withSequence(withSpring(1.18, { ...SPRING, duration: 90 }), withSpring(1, SPRING)));
    setLike.run({ memberId: member.id, isLiked: !member.isLiked });
  }

  const values = { name: member.firstName };
  return (
    <Animated.View style={[style, pulse]}>
      <IconButton
        variant="raised"
        size={size}
        color={member.isLiked ? 'rose' : 'deepRose'}
        icon={member.isLiked ? 'heart' : 'heart-outline'}
        label={member.isLiked ? t('member.unlike', values) : t('member.like', values)}
        onPress={toggleLike}
      />
    </Animated.View>
  );
}
