// Limits of support texts, and the order of a thread's stored and unsent messages.
import { z } from 'zod';

import type { NewSupportMessageRequest, SupportMessage } from '../api';
import { t } from '../strings';
import { createTextSchema } from './fieldSchemas';

const MAX_SUBJECT_LENGTH = 100;
export const MAX_MESSAGE_LENGTH = 2000;

export const SUPPORT_CATEGORIES = ['question', 'complaint'] as const;

export const newThreadSchema = z.object({
  category: z.enum(SUPPORT_CATEGORIES),
  subject: createTextSchema(MAX_SUBJECT_LENGTH, t('support.form.subjectRequired')),
  text: createTextSchema(MAX_MESSAGE_LENGTH, t('support.form.textRequired')),
});

export interface UnsentMessage extends NewSupportMessageRequest {
  isFailed: boolean;
}

/**
 * Returns each message once, newest first. An attempt whose `clientId` the server has stored is
 * no longer unsent, even if its response was lost.
 */
export function mergeMessages(
  storedMessages: SupportMessage[],
  attempts: UnsentMessage[],
): { messages: SupportMessage[]; unsentMessages: UnsentMessage[] } {
  const messagesByClientId = new Map(storedMessages.map(message => [message.clientId, message]));
  return {
    messages: [...messagesByClientId.values()].sort((first, second) => second.id - first.id),
    unsentMessages: attempts.filter(({ clientId }) => !messagesByClientId.has(clientId)).reverse(),
  };
}
