import {
  drawCircle,
  drawDish,
  drawEllipse,
  drawGroundShadow,
  type Drawing,
  drawRect,
  fillPath,
  repeatAt,
  repeatRadially,
  strokePath,
  transformShapes,
} from './shapes';

const CHOPSTICKS = strokePath('M70 97L97 40M76 99L99 47', 1.8, '#F3D9A8');
const BIBIMBAP_COLORS = ['#F08A24', '#3E8E41', '#7A4426', '#F4D35E', '#C8352B', '#8CC152'];

export const BIBIMBAP: Drawing = {
  background: ['#D9573F', '#A5301F'],
  shapes: [
    drawDish(39, '#26221F', '#FAF3E3'),
    ...BIBIMBAP_COLORS.map((color, index) =>
      transformShapes(
        `rotate(${index * 60} 50 50)`,
        strokePath('M46 38L40 24M49 37L46 21M51 37L53 21M54 38L60 24', 4.6, color),
      ),
    ),
    drawEllipse(50, 50, 14, 13, '#FFFFFF'),
    drawCircle(51, 50, 7, '#FBB117'),
    drawCircle(49, 48, 1.8, '#FFE08A'),
    CHOPSTICKS,
  ],
};

export const RAMEN: Drawing = {
  background: ['#33506B', '#1B2C40'],
  shapes: [
    drawDish(39, '#D8432F', '#E5A950'),
    strokePath(
      'M26 52Q34 30 56 38M30 57Q38 36 60 44M35 61Q42 42 62 50M41 65Q46 50 62 56',
      2.4,
      '#FCE7A8',
    ),
    transformShapes('rotate(28 64 28)', drawRect([55, 16, 18, 22], 1, '#20372A')),
    repeatAt(['68 55', '60 68'], drawCircle(0, 0, 10, '#B86B4B'), drawCircle(0, 0, 8, '#F0C3A4')),
    repeatAt(
      ['36 68', '27 56'],
      drawEllipse(0, 0, 7, 8.5, '#FFFDF5'),
      drawCircle(0, 1, 4.2, '#F79A1E'),
    ),
    repeatAt(['44 30', '38 33', '47 48', '52 44', '49 26'], drawCircle(0, 0, 2.2, '#4FA548')),
    CHOPSTICKS,
  ],
};

export const PIZZA: Drawing = {
  background: ['#4C9A76', '#27664C'],
  shapes: [
    drawDish(40, '#E3A45A', '#D6452B'),
    drawCircle(50, 50, 31, '#FBD872'),
    repeatRadially(6, drawCircle(50, 28, 5.5, '#C5301F'), drawCircle(48.5, 27, 1, '#E9765B')),
    repeatRadially(3, drawEllipse(54, 40, 2.4, 5, '#3E8E41'), drawCircle(38, 28, 1.8, '#3A2A25')),
    repeatRadially(3, strokePath('M11 50H89', 0.7, '#8A4A1C66')),
  ],
};

export const GIMBAP: Drawing = {
  background: ['#F8D775', '#EDB23C'],
  shapes: [
    drawDish(40, '#FFFFFF', '#EDF0EE'),
    repeatAt(
      ['50 50', '50 28', '69 39', '69 61', '50 72', '31 61', '31 39'],
      drawCircle(0, 0, 10.4, '#1F3026'),
      drawCircle(0, 0, 8.8, '#FFFBF0'),
      drawRect([-4.5, -4.5, 4.5, 4.5], 1, '#F7C531'),
      drawRect([0, -4.5, 4.5, 4.5], 1, '#E9826F'),
      drawRect([-4.5, 0, 4.5, 4.5], 1, '#4B9B45'),
      drawRect([0, 0, 4.5, 4.5], 1, '#F08A24'),
    ),
  ],
};

export const BURGER: Drawing = {
  background: ['#7CC4E8', '#3E93CF'],
  shapes: [
    drawGroundShadow(82, 33),
    fillPath('M21 69H79Q79 82 68 82H32Q21 82 21 69Z', '#E09A45'),
    drawRect([18, 59, 64, 12], 6, '#5C3119'),
    fillPath('M20 57H80L68 62L58 70L44 62Z', '#FCC72C'),
    drawRect([22, 51, 56, 7], 3.5, '#DD3B2C'),
    strokePath('M19 50Q24 55 29 50T39 50T50 50T61 50T71 50T81 50', 4.5, '#63B247'),
    fillPath('M20 47C20 14 80 14 80 47Z', '#EBA94F'),
    repeatAt(
      ['38 32', '50 28', '61 33', '46 38', '31 40', '68 41', '56 40'],
      drawEllipse(0, 0, 1.8, 1, '#FFF1CF'),
    ),
  ],
};

export const AVOCADO_TOAST: Drawing = {
  background: ['#F4B9A0', '#E0846A'],
  shapes: [
    drawDish(40, '#FFFFFF', '#F3EFE8'),
    transformShapes(
      'rotate(-14 50 50)',
      drawRect([26, 26, 48, 48], 11, '#B9722F'),
      drawRect([29, 29, 42, 42], 9, '#F0CD8A'),
      repeatAt(
        ['0 0', '7 0', '14 0', '21 0'],
        strokePath('M41 35Q32 50 41 65', 6.5, '#5E9E3B'),
        strokePath('M42 35Q34 50 42 65', 4, '#BBD96B'),
      ),
    ),
    drawEllipse(57, 55, 12, 11, '#FFFFFF'),
    drawCircle(58, 55, 5.5, '#FBA917'),
    repeatAt(
      ['23 63', '74 31'],
      drawCircle(0, 0, 4.5, '#DD3B2C'),
      drawCircle(-1.4, -1.4, 1, '#FFFFFF99'),
    ),
  ],
};
