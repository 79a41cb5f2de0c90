import {
  drawCircle,
  drawDish,
  drawEllipse,
  drawGroundShadow,
  type Drawing,
  drawRect,
  fillPath,
  repeatAt,
  strokePath,
  transformShapes,
} from './shapes';

function drawLatte(saucerColor: string, rimColor: string, drinkColor: string): string[] {
  return [
    drawDish(37, '#FFFDF8', saucerColor),
    strokePath('M70 60L82 67', 8, '#FFFFFF'),
    drawDish(26, '#FFFFFF', rimColor),
    drawCircle(50, 50, 20, drinkColor),
    fillPath('M50 65C30 52 35 35 45 38Q49 39 50 43Q51 39 55 38C65 35 70 52 50 65Z', '#FFF4E0'),
    strokePath('M50 58C39 50 42 43 47 45L50 49L53 45C58 43 61 50 50 58', 1, drinkColor),
  ];
}

function drawIcedDrink(drinkColor: string, topColor: string, strawColor: string): string[] {
  return [
    drawGroundShadow(87, 22),
    strokePath('M53 60L60 9', 3.5, strawColor),
    fillPath('M29 25H71L66 83Q66 87 62 87H38Q34 87 34 83Z', '#FFFFFF8C'),
    fillPath('M32 34H68L64 81Q64 84 61 84H39Q36 84 36 81Z', drinkColor),
    fillPath('M32 34H68L66.3 54Q58 62 50 55T33.8 56Z', topColor),
    repeatAt(
      ['36 36', '52 38', '43 51'],
      transformShapes('rotate(14)', drawRect([0, -2, 12, 12], 3, '#FFFFFF59')),
    ),
    strokePath('M28 25H72', 3, '#FFFFFF'),
    strokePath('M37 60L39 78', 1.5, '#FFFFFF73'),
  ];
}

export const LATTE: Drawing = {
  background: ['#E2B07E', '#B9773F'],
  shapes: drawLatte('#F1E8DA', '#7A4420', '#C68642'),
};

export const MATCHA: Drawing = {
  background: ['#F7E3D3', '#EBC0AC'],
  shapes: drawLatte('#E6EEDC', '#5C8435', '#8DB255'),
};

export const ICED_COFFEE: Drawing = {
  background: ['#A8DDD3', '#5FB3AC'],
  shapes: drawIcedDrink('#3F2213', '#7B4521', '#17584F'),
};

export const SMOOTHIE: Drawing = {
  background: ['#FFE9B8', '#FBC56D'],
  shapes: drawIcedDrink('#E23E57', '#FFC2CB', '#3E8E5A'),
};

export const CROISSANT: Drawing = {
  background: ['#5B83B8', '#2F5187'],
  shapes: [
    drawDish(39, '#FFFFFF', '#EEF1F5'),
    transformShapes('rotate(-48 27 58)', drawEllipse(27, 58, 10, 5.5, '#B96A22')),
    transformShapes('rotate(48 73 58)', drawEllipse(73, 58, 10, 5.5, '#B96A22')),
    transformShapes('rotate(-26 37 49)', drawEllipse(37, 49, 9, 13, '#D98C34')),
    transformShapes('rotate(26 63 49)', drawEllipse(63, 49, 9, 13, '#D98C34')),
    fillPath('M38 34Q50 26 62 34L56 59Q50 63 44 59Z', '#EFAE52'),
    strokePath('M44 37Q50 34 56 37M46 44Q50 42 54 44', 1.3, '#FBD98F'),
    repeatAt(['44 71', '53 74', '59 69'], drawCircle(0, 0, 1, '#D98C34')),
  ],
};

export const CAKE: Drawing = {
  background: ['#F9C9D4', '#EC92AB'],
  shapes: [
    drawGroundShadow(82, 36),
    drawEllipse(50, 75, 39, 9, '#FFFFFF'),
    drawRect([23, 46, 54, 30], 2, '#F6D08A'),
    drawRect([23, 56, 54, 9], 0, '#FFF8EE'),
    repeatAt(['32 60.5', '44 60.5', '56 60.5', '68 60.5'], drawEllipse(0, 0, 4, 3, '#E23E57')),
    fillPath('M22 46L64 30Q78 35 78 46V50H22Z', '#FFFDF8'),
    fillPath('M60 18C70 26 71 38 60 38S50 26 60 18Z', '#DC2F45'),
    repeatAt(['58 27', '63 30', '57 33'], drawCircle(0, 0, 0.7, '#FFE3A1')),
  ],
};
