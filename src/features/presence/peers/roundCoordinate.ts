import { round } from 'es-toolkit';

/** Shortens a world coordinate for the wire. At `zoom`, the error is at most 0.05 points. */
export function roundCoordinate(value: number, zoom: number): number {
  return round(value, Math.max(0, Math.ceil(Math.log10(zoom)) + 1));
}
