import type { Hue } from '@campus/domain/hue';
import type { Cuisine } from '@campus/domain/restaurants/restaurant';
import BeerIcon from 'lucide-react-native/icons/beer';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import CookingPotIcon from 'lucide-react-native/icons/cooking-pot';
import CroissantIcon from 'lucide-react-native/icons/croissant';
import FishIcon from 'lucide-react-native/icons/fish';
import FlameIcon from 'lucide-react-native/icons/flame';
import HamburgerIcon from 'lucide-react-native/icons/hamburger';
import PizzaIcon from 'lucide-react-native/icons/pizza';
import SaladIcon from 'lucide-react-native/icons/salad';
import SoupIcon from 'lucide-react-native/icons/soup';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import UtensilsCrossedIcon from 'lucide-react-native/icons/utensils-crossed';

import type { IconComponent } from '../../ui/icon';

export const CUISINE_STYLES: Record<Cuisine, { icon: IconComponent; tint: Hue }> = {
  cafeteria: { icon: UtensilsIcon, tint: 'orange' },
  japanese: { icon: FishIcon, tint: 'blue' },
  ramen: { icon: SoupIcon, tint: 'red' },
  chinese: { icon: CookingPotIcon, tint: 'pink' },
  curry: { icon: FlameIcon, tint: 'amber' },
  western: { icon: PizzaIcon, tint: 'teal' },
  asian: { icon: SaladIcon, tint: 'lime' },
  fast_food: { icon: HamburgerIcon, tint: 'red' },
  cafe: { icon: CoffeeIcon, tint: 'green' },
  bakery: { icon: CroissantIcon, tint: 'amber' },
  izakaya: { icon: BeerIcon, tint: 'violet' },
  other: { icon: UtensilsCrossedIcon, tint: 'sky' },
};
