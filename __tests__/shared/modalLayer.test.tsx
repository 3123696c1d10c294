import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, Text } from 'react-native';
import { ModalLayer } from '../../src/shared/ui/ModalLayer';
import { TOAST_DURATION_MS } from '../../src/shared/ui/ToastHost';
import { createToasts } from '../../src/shared/ui/toasts';
import { renderWithProviders } from '../support/renderWithProviders';

function buildModal(name, nestedModal) {
  return (
    <ModalLayer key={name}>
      <Text>{name}</Text>
      {nestedModal}
    </ModalLayer>
  );
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('holds a modal back while its sibling is open', () => {
  renderWithProviders([buildModal('First'), buildModal('Second')]);

  expect(screen.queryByText('Second')).toBeNull();
});

test('shows a waiting modal after its sibling closes', async () => {
  renderWithProviders([buildModal('First'), buildModal('Second')]);

  screen.rerender([buildModal('Second')]);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('shows a nested modal above its parent', () => {
  renderWithProviders(buildModal('Parent', buildModal('Child')));

  expect(screen.getByText('Child')).toBeOnTheScreen();
});

test('shows a toast once while a modal is open', () => {
  const toasts = createToasts();
  toasts.showToast({ message: 'Saved' });

  renderWithProviders(buildModal('Sheet'), { toasts });

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('presents no second view controller for a nested modal on iOS', () => {
  renderWithProviders(buildModal('Parent', buildModal('Child')));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('gives a nested modal its own window on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderWithProviders(buildModal('Parent', buildModal('Child')));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(2);
});

test('handles the escape gesture on a view that is not flattened', () => {
  const onRequestClose = jest.fn();

  renderWithProviders(<ModalLayer onRequestClose={onRequestClose} />);

  const view = screen.UNSAFE_getByProps({ onAccessibilityEscape: onRequestClose });
  expect(view.props.collapsable).toBe(false);
});

test('does not prolong a toast when a modal opens', () => {
  jest.useFakeTimers();
  const toasts = createToasts();
  toasts.showToast({ message: 'Saved' });
  renderWithProviders([], { toasts });
  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));

  screen.rerender([buildModal('Sheet')]);
  act(() => jest.advanceTimersByTime(1));

  expect(toasts.state.getState().toast).toBeNull();
});

test('does not announce a toast again when a modal opens', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const toasts = createToasts();
  toasts.showToast({ message: 'Saved' });
  renderWithProviders([], { toasts });

  screen.rerender([buildModal('Sheet')]);

  expect(announce).toHaveBeenCalledTimes(1);
});
