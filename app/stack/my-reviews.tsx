export function MyReviewsScreen(): null {
  return null;
}
