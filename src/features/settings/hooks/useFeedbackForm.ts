import { feedbackTextSchema } from '@inkhall/core/protocol/feedback';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../shared/api/account';
import { useLogger } from '../../../shared/logging/logger';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { sendFeedback } from '../api/feedbackApi';
import { writeLogFile } from '../log/writeLogFile';
import { useFeedbackDraft } from './useFeedbackDraft';

interface FeedbackForm {
  text: string;
  isLogAttached: boolean;
  isValid: boolean;
  isSending: boolean;
  isSent: boolean;
  error: Error | null;
  setText: (text: string) => void;
  setIsLogAttached: (isLogAttached: boolean) => void;
  submitForm: () => void;
}

export function useFeedbackForm(): FeedbackForm {
  const { httpClient } = useAccount();
  const platform = usePlatform();
  const logger = useLogger();
  const { text, setText, discardDraft } = useFeedbackDraft();
  const [isLogAttached, setIsLogAttached] = useState(false);

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: async () => {
      const log = isLogAttached ? await writeLogFile(platform, logger) : null;
      await sendFeedback(httpClient, platform.transport, {
        text,
        appVersion: platform.appVersion,
        log,
      });
    },
    onSuccess: discardDraft,
  });

  return {
    text,
    isLogAttached,
    isValid: feedbackTextSchema.safeParse(text).success,
    isSending: isPending,
    isSent: isSuccess,
    error,
    setText,
    setIsLogAttached,
    submitForm: mutate,
  };
}
