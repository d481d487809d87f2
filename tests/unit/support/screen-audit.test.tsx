import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';
import { listRawValues, listUnnamedControls } from '@/tests/support/screen-audit';

const ICON_GLYPH = '\ue5c4';

function createButton(content) {
  return <Pressable onPress={jest.fn()}>{content}</Pressable>;
}

describe('listUnnamedControls', () => {
  it.each(
    Object.entries({
      'a button with only an icon': createButton(<Text>{ICON_GLYPH}</Text>),
      'a button whose text is hidden': createButton(<Text aria-hidden>Pay</Text>),
      'a field with only a placeholder': <TextInput placeholder="Amount" />,
      'a switch without a label': <Switch />,
    }),
  )('reports %s', (_description, control) => {
    render(control);

    expect(listUnnamedControls()).toHaveLength(1);
  });

  it.each(
    Object.entries({
      'a button with Arabic text': createButton(<Text>ادفع</Text>),
      'a field with a label': <TextInput aria-label="Amount" />,
    }),
  )('accepts %s', (_description, control) => {
    render(control);

    expect(listUnnamedControls()).toEqual([]);
  });
});

describe('listRawValues', () => {
  it.each([
    'bills.title',
    'Due {{date}}',
    'partially_paid',
    'AED 5.00 · unpaid',
    '2027-01-08',
    'Updated 2027-01-08T08:00:00Z',
    'Hello undefined',
    'AED NaN',
    '[object Object]',
  ])('reports the text %j', (text) => {
    render(<Text>{text}</Text>);

    expect(listRawValues()).toEqual([text]);
  });

  it('reports a label', () => {
    render(<View aria-label="common.back" />);

    expect(listRawValues()).toEqual(['common.back']);
  });

  it('accepts a sentence with a word that is also an enum value', () => {
    render(<Text>You have no unpaid bills. Last updated 8 Jan 2027</Text>);

    expect(listRawValues()).toEqual([]);
  });
});
