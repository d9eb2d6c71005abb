export function FavouritesScreen(): null {
  return null;
}
