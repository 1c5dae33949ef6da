import { View } from 'react-native';
import styled from 'styled-components/native';
import { CountBadge, Icon, Text, Touchable } from '../components';
import { useUnreadCounts } from '../features/chats';
import { useActiveProfile } from '../features/session';
import { useLocale } from '../hooks';
import { colors, shadows } from '../theme';

const ICONS = {
  Discover: 'albums',
  Explore: 'compass',
  Interests: 'mail',
  Chats: 'chatbubble-ellipses',
  Profile: 'person',
};

const TabList = styled.View`
  flex-direction: row;
  background-color: ${colors.surface};
`;

const TabButton = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  min-width: 15%;
  padding: 0 2px 8px;
`;

const Indicator = styled.View`
  width: 30px;
  height: 3px;
  margin-bottom: 9px;
  border-radius: 2px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.rose : colors.transparent)};
`;

export function TabBar({ state, navigation, insets }) {
  const { t } = useLocale();
  const profile = useActiveProfile();
  const counts = { Interests: profile.pendingInterestCount, Chats: useUnreadCounts()[profile.id] };

  function selectTab({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <TabList role="tablist" style={[shadows.raised, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <TabButton
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
          >
            <Indicator $isSelected={isSelected} />
            <View style={{ paddingHorizontal: 8 }}>
              <Icon name={ICONS[route.name]} size={25} color={isSelected ? 'rose' : 'inactive'} />
              <CountBadge isCorner count={counts[route.name]} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              color={isSelected ? 'deepRose' : 'textMuted'}
            >
              {t(`tabs.${route.name}`)}
            </Text>
          </TabButton>
        );
      })}
    </TabList>
  );
}
