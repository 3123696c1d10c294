import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { applySetting, environmentSchema, parseSettings } from '../startup/environment';
import { assertKeyIsPublished, computePin, readPublishedPins } from '../startup/pins';
import { readTlsSettings } from '../startup/tlsSettings';
import { formatTable } from './formatting';
import type { AdminContext, BindAction } from './types';

/** Returns `pin` in the form that the app's "Server identity changed" screen abbreviates. */
function formatFingerprint(pin: string): string {
  return Buffer.from(pin, 'base64')
    .toString('hex')
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$& ');
}

async function listPins({ store, variables }: AdminContext): Promise<string> {
  const { pins } = await readTlsSettings(parseSettings(environmentSchema, variables));
  const publishedPins = await readPublishedPins(store.metadata);
  const sourcesByPin = new Map(
    pins.pinnedKeys.map(pin => [pin, pin === pins.certificatePin ? 'TLS_CERT_FILE' : 'EXTRA_PINS']),
  );
  const rows = [...new Set([...pins.pinnedKeys, ...publishedPins])].map(pin => [
    pin,
    sourcesByPin.get(pin) ?? 'none',
    publishedPins.includes(pin) ? 'yes' : 'no',
    formatFingerprint(pin),
  ]);
  return formatTable(['PIN', 'SETTING', 'PUBLISHED', 'FINGERPRINT'], rows);
}

/** Needs no database, so that it also runs on the machine that holds an offline key. */
function computeFilePin(filePath: string): Promise<string> {
  return applySetting('pem-file', async () => computePin(await readFile(filePath, 'utf8')));
}

async function checkCertificate({ store, variables }: AdminContext): Promise<string> {
  const { pins } = await readTlsSettings(parseSettings(environmentSchema, variables));
  await assertKeyIsPublished(store.metadata, pins);
  return 'The configured key is accepted';
}

export function addPinCommands(
  program: Command,
  bindAction: BindAction,
  printOutput: (text: string) => void,
): void {
  const pin = program.command('pin').description('inspect the keys that phones pin');

  pin
    .command('list')
    .description('list the configured and published pins')
    .action(bindAction(listPins));
  pin
    .command('compute <pem-file>')
    .description('print the pin of a certificate or key')
    .action(async (filePath: string) => printOutput(await computeFilePin(filePath)));
  pin
    .command('check')
    .description('fail when phones would refuse the key of TLS_CERT_FILE')
    .action(bindAction(checkCertificate));
}
