import { useState } from 'react';
import styled from 'styled-components/native';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { TextInput } from './Text';

const Frame = styled(Row)`
  padding: 0 ${spacing.md}px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.fill};
`;

const Input = styled(TextInput)`
  flex: 1;
  min-height: 48px;
`;

/** Holds its own text: a value passed through a sheet's portal would lag behind the keyboard. */
export function SearchInput({ label, onSearch }) {
  const [text, setText] = useState('');

  function changeText(nextText) {
    setText(nextText);
    onSearch(nextText);
  }

  return (
    <Frame>
      <Icon name="search-outline" size={20} color="textMuted" />
      <Input
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={changeText}
      />
    </Frame>
  );
}
