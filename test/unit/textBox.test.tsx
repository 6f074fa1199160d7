import { renderToStaticMarkup } from 'react-dom/server';
import { TextInput } from 'react-native';

import { TextBox } from '@/components/form/TextBox';

// The browser drops `keyboardType`, so these tests read the props passed to the native input.
jest.mock('react-native', () => ({
  ...jest.requireActual('react-native-web'),
  TextInput: jest.fn(() => null),
}));

function getKeyboardType(props) {
  renderToStaticMarkup(<TextBox label="Value" {...props} />);
  const [nativeProps] = jest.mocked(TextInput).mock.lastCall;
  return nativeProps.keyboardType;
}

test('a monospace field uses the keyboard without smart punctuation', () => {
  expect(getKeyboardType({ mono: true })).toBe('ascii-capable');
});

test('a masked password uses the keyboard without smart punctuation', () => {
  expect(getKeyboardType({ secureTextEntry: true })).toBe('ascii-capable');
});

test('a plain text field keeps the system keyboard, which supports every script', () => {
  expect(getKeyboardType({})).toBeUndefined();
});

test('an explicit keyboardType overrides the monospace default', () => {
  const keyboardType = 'numbers-and-punctuation';
  expect(getKeyboardType({ mono: true, keyboardType })).toBe(keyboardType);
});
