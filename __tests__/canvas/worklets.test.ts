import * as cameraDriver from '../../src/features/canvas/worklets/cameraDriver';
import * as touchHandlers from '../../src/features/canvas/worklets/touchHandlers';

/** Returns the names of the plain functions among `values` and in the closures of their worklets. */
function findPlainFunctions(values: object): string[] {
  return Object.entries(values)
    .filter(([, value]) => typeof value === 'function')
    .flatMap(([name, value]) =>
      value.__workletHash ? findPlainFunctions(value.__closure ?? {}) : [value.name || name],
    );
}

// Calling a plain function on a phone's UI thread crashes, but not in Jest or Chromium.
test('the worklets reach no plain function except scheduleOnRN', () => {
  expect(new Set(findPlainFunctions({ ...cameraDriver, ...touchHandlers }))).toEqual(
    new Set(['scheduleOnRN']),
  );
});
