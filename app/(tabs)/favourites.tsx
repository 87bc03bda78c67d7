export { FavouritesPage as default } from '@/components/favourites/FavouritesPage';
