import { z } from 'zod';
import { useAccount } from '../../../shared/api/account';
import type { Preference } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/usePreference';

const draftSchema = z.object({ accountKey: z.string(), text: z.string() }).nullable();

const DRAFT_PREFERENCE: Preference<z.infer<typeof draftSchema>> = {
  key: 'feedbackDraft',
  schema: draftSchema,
  defaultValue: null,
};

interface FeedbackDraft {
  text: string;
  setText: (text: string) => void;
  discardDraft: () => void;
}

/** The account's unsent feedback. It is stored, so that it survives a restart and an ended session. */
export function useFeedbackDraft(): FeedbackDraft {
  const { accountKey } = useAccount();
  const [draft, setDraft] = usePreference(DRAFT_PREFERENCE);
  return {
    text: draft?.accountKey === accountKey ? draft.text : '',
    setText: text => setDraft({ accountKey, text }),
    discardDraft: () => setDraft(null),
  };
}
