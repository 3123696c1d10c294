import { act, screen } from '@testing-library/react-native';
import { sumBy } from 'es-toolkit';
import { DeviceEventEmitter, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { BottomSheet } from '../../src/shared/ui/BottomSheet';
import { ConfirmDialog } from '../../src/shared/ui/ConfirmDialog';
import { renderWithProviders } from '../support/renderWithProviders';

const INSET = 100;

function renderWithInsets(element) {
  const insets = { top: INSET, right: INSET, bottom: INSET, left: INSET };
  renderWithProviders(<SafeAreaInsetsContext value={insets}>{element}</SafeAreaInsetsContext>);
}

function renderSheet() {
  renderWithInsets(
    <BottomSheet isVisible>
      <Text>Content</Text>
    </BottomSheet>,
  );
}

/** Returns the sum of `styleName` over the native views around the text "Content". */
function sumAncestorStyle(styleName) {
  const ancestors = [];
  for (let element = screen.getByText('Content'); element; element = element.parent) {
    ancestors.push(element);
  }
  const views = ancestors.filter(element => typeof element.type === 'string');
  return sumBy(views, view => StyleSheet.flatten(view.props.style)?.[styleName] ?? 0);
}

test.each(['paddingTop', 'paddingRight', 'paddingBottom', 'paddingLeft'])(
  'a sheet includes the inset in its %s',
  styleName => {
    renderSheet();

    expect(sumAncestorStyle(styleName)).toBe(INSET);
  },
);

test('a sheet drops the bottom inset when the keyboard starts to cover it', () => {
  renderSheet();

  act(() => DeviceEventEmitter.emit('keyboardWillShow', {}));

  expect(sumAncestorStyle('paddingBottom')).toBe(0);
});

test.each(['paddingTop', 'paddingBottom'])('a dialog includes the inset in its %s', styleName => {
  renderWithInsets(<ConfirmDialog isVisible message="Content" />);

  expect(sumAncestorStyle(styleName)).toBe(INSET);
});
