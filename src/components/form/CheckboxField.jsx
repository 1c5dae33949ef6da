import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { TOUCH_TARGET } from '../../theme';
import { Icon } from '../Icon';
import { Column } from '../layout';
import { Text } from '../Text';
import { TouchableRow } from '../Touchable';
import { FieldError } from './FieldFrame';

const Frame = styled(TouchableRow)`
  min-height: ${TOUCH_TARGET}px;
`;

export function CheckboxField({ control, name, label }) {
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <Column>
      <Frame role="checkbox" aria-checked={isChecked} onPress={() => field.onChange(!isChecked)}>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={28}
          color={isChecked ? 'rose' : 'inactive'}
        />
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
      </Frame>
      <FieldError error={fieldState.error} />
    </Column>
  );
}
