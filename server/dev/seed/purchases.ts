import type { DefaultCategoryKey } from '@daytile/domain/categories';
import type { CurrencyCode } from '@daytile/domain/currencies';
import { CAKE, CROISSANT, ICED_COFFEE, LATTE, MATCHA, SMOOTHIE } from './drawings/cafe';
import { AVOCADO_TOAST, BIBIMBAP, BURGER, GIMBAP, PIZZA, RAMEN } from './drawings/food';
import {
  BOOKS,
  GROCERY_BAG,
  POPCORN,
  STRAWBERRIES,
  SWEATER,
  TANGERINES,
  TAXI,
  TRAIN,
  TULIPS,
  VITAMINS,
} from './drawings/goods';
import { type Drawing, renderDrawing } from './drawings/shapes';

export interface Place {
  placeLabel: string;
  lat: number;
  lng: number;
}

/** Something that the household buys again and again. */
export interface Purchase {
  categoryKey: DefaultCategoryKey;
  note: string;
  amount: string;
  currency: CurrencyCode;
  place?: Place;
  loadImage?: () => Promise<Buffer>;
}

const PLACES = {
  cornerCafe: { placeLabel: 'Café Onul, Yeonnam', lat: 37.5624, lng: 126.9238 },
  officeCafe: { placeLabel: 'Slow Drip, Euljiro', lat: 37.5662, lng: 126.9911 },
  bakery: { placeLabel: 'Butter House, Seongsu', lat: 37.5446, lng: 127.0559 },
  lunchSpot: { placeLabel: 'Sotbap Kitchen, Jongno', lat: 37.5704, lng: 126.9831 },
  noodleBar: { placeLabel: 'Noodle Bar, Hapjeong', lat: 37.5496, lng: 126.9139 },
  diner: { placeLabel: 'Hill Diner, Itaewon', lat: 37.5345, lng: 126.9946 },
  market: { placeLabel: 'Mangwon Market', lat: 37.5561, lng: 126.9061 },
  supermarket: { placeLabel: 'Fresh Mart, Sinchon', lat: 37.5552, lng: 126.9369 },
  shop: { placeLabel: 'Garosu-gil', lat: 37.5206, lng: 127.0229 },
  bookshop: { placeLabel: 'Gwanghwamun', lat: 37.5709, lng: 126.9778 },
  station: { placeLabel: 'Seoul Station', lat: 37.5547, lng: 126.9707 },
  cinema: { placeLabel: 'Yongsan', lat: 37.5299, lng: 126.9648 },
  pharmacy: { placeLabel: 'Hongdae', lat: 37.5572, lng: 126.9245 },
} satisfies Record<string, Place>;

type DrawnPurchaseRow = [DefaultCategoryKey, string, string, Place, Drawing];

const DRAWN_PURCHASE_ROWS: DrawnPurchaseRow[] = [
  ['cafe', 'Morning latte', '4500', PLACES.cornerCafe, LATTE],
  ['food', 'Bibimbap for lunch', '11000', PLACES.lunchSpot, BIBIMBAP],
  ['groceries', 'Weekly groceries', '68400', PLACES.supermarket, GROCERY_BAG],
  ['cafe', 'Iced americano', '4000', PLACES.officeCafe, ICED_COFFEE],
  ['food', 'Pizza night', '27900', PLACES.diner, PIZZA],
  ['shopping', 'Tulips for the table', '15000', PLACES.market, TULIPS],
  ['cafe', 'Croissants, still warm', '9600', PLACES.bakery, CROISSANT],
  ['groceries', 'Jeju tangerines', '12000', PLACES.market, TANGERINES],
  ['fun', 'Film and popcorn', '37000', PLACES.cinema, POPCORN],
  ['food', 'Gimbap to go', '8500', PLACES.market, GIMBAP],
  ['transport', 'Late taxi home', '14300', PLACES.diner, TAXI],
  ['cafe', 'Matcha with Sora', '6200', PLACES.cornerCafe, MATCHA],
  ['food', 'Ramen after work', '21000', PLACES.noodleBar, RAMEN],
  ['groceries', 'Strawberries', '13900', PLACES.market, STRAWBERRIES],
  ['shopping', 'Wool sweater', '59000', PLACES.shop, SWEATER],
  ['food', 'Burgers for two', '26800', PLACES.diner, BURGER],
  ['cafe', 'Strawberry shortcake', '8500', PLACES.bakery, CAKE],
  ['shopping', 'Books for the train', '32400', PLACES.bookshop, BOOKS],
  ['transport', 'Train to see Mum', '47400', PLACES.station, TRAIN],
  ['food', 'Brunch', '32000', PLACES.cornerCafe, AVOCADO_TOAST],
  ['health', 'Vitamins', '18000', PLACES.pharmacy, VITAMINS],
  ['cafe', 'Berry smoothie', '6500', PLACES.officeCafe, SMOOTHIE],
];

export const DRAWN_PURCHASES: Purchase[] = DRAWN_PURCHASE_ROWS.map(
  ([categoryKey, note, amount, place, drawing]) => ({
    categoryKey,
    note,
    amount,
    currency: 'KRW',
    place,
    loadImage: () => renderDrawing(drawing),
  }),
);

export const PURCHASES_WITHOUT_IMAGE: Purchase[] = [
  { categoryKey: 'transport', note: 'Transit card top-up', amount: '20000', currency: 'KRW' },
  {
    categoryKey: 'cafe',
    note: 'Flat white',
    amount: '5000',
    currency: 'KRW',
    place: PLACES.cornerCafe,
  },
  {
    categoryKey: 'groceries',
    note: 'Milk and eggs',
    amount: '9800',
    currency: 'KRW',
    place: PLACES.supermarket,
  },
  { categoryKey: 'fun', note: 'Puzzle game', amount: '12.99', currency: 'USD' },
  { categoryKey: 'other', note: 'Dry cleaning', amount: '13000', currency: 'KRW' },
  { categoryKey: 'food', note: 'Fried chicken delivery', amount: '24000', currency: 'KRW' },
  {
    categoryKey: 'health',
    note: 'Pharmacy',
    amount: '7500',
    currency: 'KRW',
    place: PLACES.pharmacy,
  },
  {
    categoryKey: 'cafe',
    note: 'Cold brew',
    amount: '4800',
    currency: 'KRW',
    place: PLACES.officeCafe,
  },
  { categoryKey: 'shopping', note: 'Coffee filters from abroad', amount: '24.50', currency: 'USD' },
  { categoryKey: 'other', note: 'Birthday present', amount: '42000', currency: 'KRW' },
  { categoryKey: 'transport', note: 'Bike rental', amount: '3000', currency: 'KRW' },
];
