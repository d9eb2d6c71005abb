import { TEXT_LENGTH } from '@/constants/limits';
import type { RequestInput } from '@/types/request';
import { idField, paragraphsField, photoKeysField } from '../input/fields';
import { problem } from '../input/problems';
import { requestIdSchema, requestSchema } from './schema';

export const additionSchema = requestIdSchema.shape({
  id: idField().uuid(),
  photoKeys: photoKeysField(),
  note: paragraphsField(TEXT_LENGTH.requestNote).test(
    'says something',
    problem('conversations.empty'),
    (note, { parent }) => note !== '' || Boolean((parent as RequestInput).photoKeys?.length),
  ),
});

export const addressCorrectionSchema = requestSchema
  .pick(['placeId', 'lat', 'lng', 'source', 'address'])
  .concat(requestIdSchema);
