import type { CategoryIconName } from '@daytile/domain/categories';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const CATEGORY_GLYPHS: Record<CategoryIconName, LucideIcon> = {
  utensils: Utensils,
  coffee: Coffee,
  'shopping-cart': ShoppingCart,
  'train-front': TrainFront,
  'shopping-bag': ShoppingBag,
  house: House,
  zap: Zap,
  'heart-pulse': HeartPulse,
  ticket: Ticket,
  ellipsis: Ellipsis,
  car: Car,
  fuel: Fuel,
  plane: Plane,
  bike: Bike,
  shirt: Shirt,
  gift: Gift,
  baby: Baby,
  'paw-print': PawPrint,
  'graduation-cap': GraduationCap,
  'book-open': BookOpen,
  dumbbell: Dumbbell,
  scissors: Scissors,
  smartphone: Smartphone,
  wifi: Wifi,
  'gamepad-2': Gamepad2,
  music: Music,
  wine: Wine,
  sofa: Sofa,
  wrench: Wrench,
  'piggy-bank': PiggyBank,
};
