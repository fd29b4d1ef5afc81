export { FoodScreen as default } from '../../features/restaurants/food-screen';
