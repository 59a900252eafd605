import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import type { Profile } from '@/domain/accounts/schemas';
import { MESSAGE_INTERVAL_MS, MESSAGE_MAX_LENGTH } from '@/domain/chat/schemas';
import { containsBlockedWord } from '@/domain/chat/wordFilter';
import type { AgeBand } from '@/domain/children/age';
import { SECOND_MS } from '@/domain/time/durations';
import { useAction } from '@/hooks/common/useAction';
import { sendMessage } from '@/services/chat/messages';

function useCooldown() {
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    return clock.scheduleTimeout(() => setRemainingSeconds(remainingSeconds - 1), SECOND_MS);
  }, [clock, remainingSeconds]);

  return {
    remainingSeconds,
    startCooldown: () => setRemainingSeconds(MESSAGE_INTERVAL_MS / SECOND_MS),
  };
}

export function useComposer({ id: userId, nickname }: Profile, roomId: AgeBand) {
  const { t } = useTranslation();
  const services = useServices();
  const { remainingSeconds, startCooldown } = useCooldown();
  const [draft, setDraft] = useState('');
  const [isFiltered, setIsFiltered] = useState(false);
  /** A failed send can have reached the server, so a retry of the same text reuses its ID. */
  const attemptRef = useRef<{ id: string; text: string } | null>(null);
  const text = draft.trim();
  const excessLength = Math.max(0, text.length - MESSAGE_MAX_LENGTH);

  const action = useAction(async () => {
    if (attemptRef.current?.text !== text) attemptRef.current = { id: services.createId(), text };
    await sendMessage(services, { ...attemptRef.current, roomId, userId, nickname });
    attemptRef.current = null;
    startCooldown();
    // Keeps what was typed while the request was pending.
    setDraft((current) => (current.startsWith(draft) ? current.slice(draft.length) : current));
  });

  function changeDraft(newDraft: string): void {
    setDraft(newDraft);
    setIsFiltered(false);
    action.clearFailure();
  }

  function submit(): void {
    if (containsBlockedWord(text)) setIsFiltered(true);
    else void action.run();
  }

  function getErrorText(): string | null {
    if (excessLength > 0) return t('chat.tooLong', { count: excessLength });
    if (isFiltered) return t('chat.filtered');
    return action.failureReason && t('chat.sendFailed');
  }

  return {
    draft,
    characterCount: text.length,
    remainingSeconds,
    canSend: text.length > 0 && excessLength === 0 && remainingSeconds === 0,
    isSending: action.isBusy,
    errorText: getErrorText(),
    changeDraft,
    submit,
  };
}
