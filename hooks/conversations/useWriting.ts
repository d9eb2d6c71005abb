import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValidationError } from 'yup';
import { useStore } from 'zustand';
import { keyOfConversation } from '@/domain/conversations/ids';
import { messageSchema } from '@/domain/conversations/schema';
import { checkInput } from '@/domain/input/fields';
import { describeProblem, problemsOf } from '@/domain/input/problems';
import {
  NO_DRAFT,
  unsentMessagesOf,
  type MessageDraft,
  type UnsentMessage,
} from '@/lib/conversations/unsentMessages';
import { serverNow } from '@/lib/server/clock';
import type { Message } from '@/types/conversation';
import { useAccount } from '../accounts/useAccount';

type Writing = {
  draft: MessageDraft;
  problem: string | undefined;
  change(change: Partial<MessageDraft>): void;
  sendDraft(): void;
  sendPhrase(text: string): void;
};

export function useWriting(conversationId: string): Writing {
  const { t } = useTranslation();
  const { state, changeDraft, add } = unsentMessagesOf(useAccount().id);
  const draft = useStore(state, ({ drafts }) => drafts[conversationId] ?? NO_DRAFT);
  const [problem, setProblem] = useState<string>();
  const change: Writing['change'] = (changed) => {
    setProblem(undefined);
    changeDraft(conversationId, changed);
  };

  const sendDraft = (): void => {
    // Read afresh: a second tap can come before the emptied field is drawn.
    const { id, text, photos } = state.getState().drafts[conversationId] ?? NO_DRAFT;
    const input = {
      ...keyOfConversation(conversationId),
      id: randomUUID(),
      text,
      photoKeys: photos.map(({ key }) => key),
    };
    try {
      add(conversationId, { text: checkInput(messageSchema, input, serverNow()).text, photos, id });
      change(NO_DRAFT);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      setProblem(Object.values(problemsOf(error)).map((one) => describeProblem(one, t))[0]);
    }
  };
  return {
    draft,
    problem,
    change,
    sendDraft,
    sendPhrase: (text) => {
      const isDoubleTap = state
        .getState()
        .unsent.some((one) => one.conversationId === conversationId && one.text === text);
      if (!isDoubleTap) add(conversationId, { text, photos: [] });
    },
  };
}

export type Outgoing = UnsentMessage & {
  stage: 'sending' | 'sent' | 'failed';
  error?: unknown;
  retry(): void;
  edit(): void;
};

/** This side's messages that the conversation does not show yet, newest first. */
export function useOutgoing(conversationId: string, arrived: Message[] | undefined): Outgoing[] {
  const { state, send, forget, changeDraft } = unsentMessagesOf(useAccount().id);
  const unsent = useStore(state, (all) => all.unsent);
  const progress = useStore(state, (all) => all.progress);

  useEffect(() => {
    for (const { id } of unsent) if (arrived?.some((one) => one.id === id)) forget(id);
  }, [unsent, arrived, forget]);

  const takeBack = ({ id, text, photos }: UnsentMessage): void => {
    const draft = state.getState().drafts[conversationId] ?? NO_DRAFT;
    changeDraft(conversationId, {
      text: [text, draft.text].filter(Boolean).join('\n'),
      photos: [...photos, ...draft.photos],
      id: draft === NO_DRAFT ? id : undefined,
    });
    forget(id);
  };
  return unsent
    .filter(({ id, conversationId: own }) => own === conversationId && !arrived?.some((one) => one.id === id))
    .map((message): Outgoing => ({
      ...message,
      ...(progress[message.id] ?? { stage: 'failed' }),
      retry: () => void send(message),
      edit: () => takeBack(message),
    }))
    .reverse();
}
