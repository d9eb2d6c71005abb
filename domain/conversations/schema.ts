import { object, string, type StringSchema } from 'yup';
import { MESSAGE_LENGTH } from '@/constants/conversations';
import type { MessageInput } from '@/types/conversation';
import { idField, paragraphsField, photoKeysField } from '../input/fields';
import { problem } from '../input/problems';

const KEY = { requestId: idField(), installerId: idField() };

export const messageSchema = object({
  ...KEY,
  id: idField().uuid(),
  photoKeys: photoKeysField(),
  text: paragraphsField(MESSAGE_LENGTH).test(
    'says something',
    problem('conversations.empty'),
    (text, { parent }) => text !== '' || Boolean((parent as MessageInput).photoKeys?.length),
  ),
});

export const readingSchema = object({ ...KEY, lastId: idField() });

/** One id, or those of a conversation or a message, which join several. */
export function joinedIdField(): StringSchema<string> {
  return string()
    .required()
    .matches(/^[A-Za-z0-9-]{1,64}(_[A-Za-z0-9-]{1,64}){0,2}$/);
}
