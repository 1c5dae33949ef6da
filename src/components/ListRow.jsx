import { View } from 'react-native';
import styled from 'styled-components/native';
import { Icon, IconTile } from './Icon';
import { Flex, Wrap } from './layout';
import { Text } from './Text';
import { TouchableRow } from './Touchable';

const Frame = styled(TouchableRow)`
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
