import { createRef } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../src/shared/ui/TextField';
import { renderWithProviders } from '../support/renderWithProviders';

describe('autoFocus on Android', () => {
  const inputRef = createRef();

  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
    renderWithProviders(<TextField ref={inputRef} label="Name" autoFocus />);
  });

  afterEach(() => jest.useRealTimers());

  test('does not focus the input while its window opens', () => {
    expect(inputRef.current.props.autoFocus).toBe(false);
  });

  test('focuses the input after a delay', () => {
    jest.runAllTimers();

    expect(inputRef.current.focus).toHaveBeenCalled();
  });
});
