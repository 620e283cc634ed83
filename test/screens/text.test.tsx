import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from '@/components/ui/Text';

function renderText(fontScale, props = {}) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<Text {...props}>Ready</Text>);
  return screen.getByText('Ready');
}

it.each([
  [1, { fontSize: 15, lineHeight: 20 }],
  [1.2, { fontSize: 18, lineHeight: 24 }],
  [2, { fontSize: 19.5, lineHeight: 26 }],
])('at fontScale %d draws body text with %j', (fontScale, expectedStyle) => {
  expect(renderText(fontScale)).toHaveStyle(expectedStyle);
});

it('keeps the system from scaling the text a second time', () => {
  expect(renderText(2)).toHaveProp('allowFontScaling', false);
});

it('stops at a lower maxFontScale', () => {
  expect(renderText(2, { maxFontScale: 1 })).toHaveStyle({ fontSize: 15, lineHeight: 20 });
});

it('scales a size that the style overrides', () => {
  expect(renderText(2, { style: { fontSize: 10 } })).toHaveStyle({ fontSize: 13 });
});
