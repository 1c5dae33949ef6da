import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useLocale } from '../i18n/useLocale';
import { colors, radii, spacing, SPRING } from '../theme';
import { getDirectionSign } from './direction';
import { Icon, IconTile } from './Icon';
import { Card, Column, Divider, Flex, Wrap } from './layout';
import { Heading, Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_ON_OFFSET = 20;
const THUMB_STYLE = { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface };

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 0;
`;

// The value moves below the label when the two do not fit on one line.
const LabelLine = styled(Wrap)`
  justify-content: space-between;
  row-gap: 0;
`;

/** `accessory` replaces the chevron. Without `onPress` the row is not a control. */
export function ListRow({
  icon,
  label,
  labelLanguage,
  description,
  value,
  isDanger,
  accessory,
  ...props
}) {
  return (
    <Frame as={props.onPress ? undefined : View} {...props}>
      {typeof icon === 'string' ? <IconTile name={icon} /> : icon}
      <Flex>
        <LabelLine>
          <Text weight="semibold" language={labelLanguage} color={isDanger ? 'danger' : 'text'}>
            {label}
          </Text>
          {Boolean(value) && (
            <Text variant="small" color="textMuted">
              {value}
            </Text>
          )}
        </LabelLine>
        {description && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </Flex>
      {accessory ?? (props.onPress && <Icon name="chevron-forward" size={18} color="inactive" />)}
    </Frame>
  );
}

const Track = styled.View`
  width: 48px;
  padding: 3px;
  border-radius: ${radii.pill}px;
  background-color: ${({ $isOn }) => ($isOn ? colors.rose : colors.inactive)};
`;

export function SwitchRow({ isOn, onChange, ...props }) {
  const offset = isOn ? THUMB_ON_OFFSET * getDirectionSign() : 0;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offset, SPRING) }],
  }));
  const track = (
    <Track $isOn={isOn}>
      <Animated.View style={[THUMB_STYLE, positionStyle]} />
    </Track>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={track}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const SectionCard = styled(Card)`
  gap: 0;
  padding: 0 ${spacing.md}px;
`;

const SectionTitle = styled(Heading)`
  padding: 0 ${spacing.xs}px;
  letter-spacing: ${({ theme }) => (theme.hasCapitals ? 1 : 0)}px;
`;

export function ListSection({ title, children }) {
  const { language } = useLocale();
  return (
    <Column>
      {title && (
        <SectionTitle variant="caption" color="textMuted" aria-label={title}>
          {title.toLocaleUpperCase(language)}
        </SectionTitle>
      )}
      <SectionCard>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </SectionCard>
    </Column>
  );
}
