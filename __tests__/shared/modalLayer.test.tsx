import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ModalLayer } from '../../src/shared/ui/ModalLayer';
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
