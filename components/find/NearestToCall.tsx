import type { Category } from '@/types/category';
import type { Point } from '@/types/place';

export function NearestToCall(_: { origin: Point; category: Category }): null {
  return null;
}
