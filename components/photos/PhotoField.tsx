import type { DraftPhoto } from '@/types/photo';

type PhotoFieldProps = {
  label: string;
  max: number;
  value: DraftPhoto[];
  onChange(photos: DraftPhoto[]): void;
  error?: string;
};

export function PhotoField(_: PhotoFieldProps): null {
  return null;
}
