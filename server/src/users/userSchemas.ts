import { emailSchema } from '@inkhall/core/protocol/accounts';
import { storableTextSchema } from '../store/storableText';

const MAX_DISPLAY_NAME_LENGTH = 80;

export const storableEmailSchema = emailSchema.pipe(storableTextSchema);

export const displayNameSchema = storableTextSchema.trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);
