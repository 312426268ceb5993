import { FavouritesScreen } from '@/features/favourites/favourites-screen';
import { gated } from '@/features/navigation/role-gate';

export default gated('client', FavouritesScreen);
