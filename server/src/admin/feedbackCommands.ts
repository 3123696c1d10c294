import { idSchema } from '@inkhall/core/protocol/scalars';
import type { Command } from 'commander';
import { z } from 'zod';
import { UsageError } from '../startup/lifecycle';
import { parseArgument } from './arguments';
import { escapeControlCharacters, formatLines } from './formatting';
import type { AdminContext, BindAction } from './types';

const limitSchema = z.coerce.number().int().positive();

async function listFeedback({ store }: AdminContext, options: { limit: string }): Promise<string> {
  const entries = await store.feedback.listRecent(
    parseArgument('limit', limitSchema, options.limit),
  );
  const paragraphs = entries.map(({ id, createdAt, email, appVersion, logAttached, text }) => {
    const heading = [
      id,
      createdAt,
      email,
      appVersion,
      logAttached ? 'log attached' : 'no log',
    ].join('  ');
    return `${escapeControlCharacters(heading)}\n${formatLines(text, '    ')}`;
  });
  return paragraphs.join('\n\n') || 'No feedback';
}

async function readFeedbackLog({ store }: AdminContext, feedbackId: string): Promise<string> {
  const log = await store.feedback.findLog(parseArgument('feedback-id', idSchema, feedbackId));
  if (log === undefined) {
    throw new UsageError(`No log is stored for feedback ${feedbackId}`);
  }
  return formatLines(log);
}

export function addFeedbackCommands(program: Command, bindAction: BindAction): void {
  const feedback = program.command('feedback').description('read feedback from the app');

  feedback
    .command('list')
    .description('print feedback, newest first')
    .option('--limit <count>', 'maximum number of entries', '50')
    .action(bindAction(listFeedback));
  feedback
    .command('log <feedback-id>')
    .description('print the attached log')
    .action(bindAction(readFeedbackLog));
}
