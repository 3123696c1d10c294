import { MAX_LIVE_ITEMS } from '@inkhall/core/protocol/limits';
import { OP_LIMITS } from '@inkhall/core/protocol/opLimits';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToasts } from '../../../shared/ui/toasts';
import type { ProjectSession } from '../types';

const LIMITS = { ...OP_LIMITS, MAX_LIVE_ITEMS };

/** Tells the user why `session` refused an edit. */
export function useRefusalToasts(session: ProjectSession): void {
  const { t } = useTranslation('sync');
  const toasts = useToasts();
  useEffect(
    () =>
      session.editRefusals.subscribe(refusal =>
        toasts.showToast({ message: t(`refusal.${refusal}`, LIMITS) }),
      ),
    [session, t, toasts],
  );
}
