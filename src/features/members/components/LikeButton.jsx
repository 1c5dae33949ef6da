import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
} from 'react-native-reanimated';
import { IconButton } from '../../../components';
import { useAction, useLocale } from '../../../hooks';
import { SPRING } from '../../../theme';
import { useSetLike } from '../useSetLike';

export function LikeButton({ member, size = 50, style }) {
  const { t } = useLocale();
  const setLike = useAction(useSetLike());
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleLike() {
    scale.set(withSequence(withSpring(1.18, { ...SPRING, duration: 90 }), withSpring(1, SPRING)));
    setLike.run({ memberId: member.id, isLiked: !member.isLiked });
  }

  const values = { name: member.firstName };
  return (
    <Animated.View style={[style, scaleStyle]}>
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
