import { z } from 'zod';
import { MAX_FEEDBACK_LENGTH, countCodePoints } from './limits';

export const feedbackTextSchema = z
  .string()
  .refine(text => text.trim() !== '', 'text is empty')
  .refine(
    text => countCodePoints(text) <= MAX_FEEDBACK_LENGTH,
    `text exceeds MAX_FEEDBACK_LENGTH ${MAX_FEEDBACK_LENGTH}`,
  );

export interface Feedback {
  id: string;
  userId: string;
  text: string;
  appVersion: string;
  createdAt: string;
  logAttached: boolean;
}
