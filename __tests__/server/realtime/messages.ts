import { randomUUID } from 'node:crypto';

export const PHONE_VIEWPORT = { x: 0, y: 0, zoom: 1, width: 390, height: 844 };

export function buildPresenceMessage(overrides = {}) {
  return { type: 'presence', x: 10, y: 20, viewport: PHONE_VIEWPORT, ...overrides };
}

export function buildPreviewMessage(overrides = {}) {
  return {
    type: 'stroke_preview',
    itemId: randomUUID(),
    color: '#1B2028',
    width: 4,
    startIndex: 0,
    points: [[1, 2, 0.5]],
    ...overrides,
  };
}
