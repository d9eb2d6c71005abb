import { skipToken, useQuery } from '@tanstack/react-query';
import { RECORDS_KEY, type Kind, type Records } from '@/lib/storage/records';

const NONE = {};

/** All that the phone knows of one kind, by id. */
export function useRecords<Name extends Kind>(kind: Name): NonNullable<Records[Name]> {
  const { data } = useQuery({
    queryKey: RECORDS_KEY,
    queryFn: skipToken,
    select: (records: Records) => records[kind],
  });
  return data ?? NONE;
}
