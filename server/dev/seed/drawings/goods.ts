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

export const GROCERY_BAG: Drawing = {
  background: ['#C5E3A0', '#84BD68'],
  shapes: [
    drawGroundShadow(88, 29),
    strokePath('M60 50L71 16', 11, '#E3A45A'),
    strokePath('M66 22L72 21M63 30L69 29', 1.5, '#FBE3B0'),
    repeatAt(['33 30', '42 24', '45 35', '30 39'], drawCircle(0, 0, 8.5, '#2F7D3B')),
    drawCircle(54, 41, 8.5, '#DD3B2C'),
    fillPath('M26 44H74L77 88H23Z', '#D6A266'),
    fillPath('M64 44H74L77 88H66Z', '#BE8749'),
    strokePath('M36 55Q45 72 54 55', 2.2, '#8A5A26'),
  ],
};

export const TANGERINES: Drawing = {
  background: ['#3F7CAC', '#23527C'],
  shapes: [
    drawDish(40, '#F6EBDA', '#E2CFB2'),
    repeatRadially(
      5,
      drawCircle(50, 29, 12, '#EE7F12'),
      drawCircle(49, 28, 10.5, '#FA9A25'),
      drawCircle(50, 28, 1.2, '#4C7A2B'),
    ),
    drawCircle(50, 50, 12.5, '#FFAB38'),
    fillPath('M50 50Q54 36 67 40Q63 52 50 50Z', '#3E8E41'),
  ],
};

export const STRAWBERRIES: Drawing = {
  background: ['#D7EEE6', '#9ED3C3'],
  shapes: [
    drawDish(39, '#FFFFFF', '#F4E9E4'),
    repeatRadially(
      6,
      fillPath('M50 46C36 36 38 23 50 24S64 36 50 46Z', '#DC2F45'),
      fillPath('M50 27L42 24L47 22L50 17L53 22L58 24Z', '#3E8E41'),
      repeatAt(['46 31', '53 31', '50 35', '50 40'], drawCircle(0, 0, 0.7, '#FFE3A1')),
    ),
  ],
};

export const TULIPS: Drawing = {
  background: ['#FBE6C8', '#F3C592'],
  shapes: [
    drawGroundShadow(90, 19),
    strokePath('M50 66V28M48 66Q44 48 32 38M52 66Q56 48 68 36', 2, '#3E8E41'),
    fillPath('M48 64Q28 62 24 48Q42 48 48 64M52 64Q72 62 77 50Q58 48 52 64', '#5CAB55'),
    repeatAt(
      ['50 28', '31 40', '69 38'],
      fillPath('M-8-15L-4-10L0-17L4-10L8-15C12 6-12 6-8-15Z', '#E8456B'),
    ),
    fillPath('M42 60H58C58 68 72 78 60 90H40C28 78 42 68 42 60Z', '#2F62B5'),
    strokePath('M41 75Q38 80 42 85', 1.5, '#FFFFFF73'),
  ],
};

export const SWEATER: Drawing = {
  background: ['#BFD3EE', '#8AA8D8'],
  shapes: [
    strokePath('M50 24V18Q57 12 50 10', 1.5, '#5A4632'),
    fillPath('M38 23Q50 32 62 23L76 30L88 68L77 72L70 50V84H30V50L23 72L12 68L24 30Z', '#D9622B'),
    strokePath('M31 48H69M31 57H69', 3.5, '#FBEBD0'),
    strokePath('M39 24Q50 35 61 24M31 83H69', 3, '#B84A1A'),
  ],
};

export const BOOKS: Drawing = {
  background: ['#2F6F6A', '#194744'],
  shapes: [
    drawGroundShadow(81, 36),
    drawRect([19, 28, 13, 52], 1.5, '#F2B134'),
    drawRect([33, 20, 11, 60], 1.5, '#F6EBDA'),
    drawRect([45, 32, 14, 48], 1.5, '#E2574C'),
    transformShapes('rotate(-15 72 80)', drawRect([72, 28, 12, 52], 1.5, '#7FB6E0')),
    strokePath('M22 36H29M22 72H29M36 28H41M36 32H41M49 40H55M52 48V66', 1.4, '#00000047'),
  ],
};

export const TRAIN: Drawing = {
  background: ['#FCD9A0', '#F29E6B'],
  shapes: [
    strokePath('M38 78L24 102M62 78L76 102M32 89H68M27 97H73', 2.5, '#7A4B36'),
    drawRect([25, 16, 50, 65], 13, '#F7F9FB'),
    drawRect([30, 28, 40, 24], 5, '#22384F'),
    fillPath('M44 28H55L41 52H33Z', '#FFFFFF26'),
    drawRect([41, 20, 18, 5], 2, '#22384F'),
    drawRect([25, 56, 50, 6], 0, '#2DA44E'),
    repeatAt(['36 70', '64 70'], drawCircle(0, 0, 3.8, '#FBB117')),
  ],
};

export const TAXI: Drawing = {
  background: ['#3B3F7A', '#1D2048'],
  shapes: [
    drawCircle(76, 20, 7, '#FFF1C1'),
    fillPath('M0 74V38H12V26H27V44H40V32H56V46H70V36H86V48H100V74Z', '#4C5296'),
    drawRect([0, 74, 100, 26], 0, '#15172F'),
    drawRect([44, 38, 12, 6], 2, '#FFFFFF'),
    fillPath('M12 74V64Q12 59 25 57L34 43H64L74 57Q88 59 88 65V74Z', '#F7931E'),
    fillPath('M31 57L37 47H48V57ZM51 57V47H62L68 57Z', '#CDE8F7'),
    repeatAt(['30 75', '70 75'], drawCircle(0, 0, 8, '#0B0C1A'), drawCircle(0, 0, 3.5, '#C9CED6')),
    strokePath('M8 91H26M41 91H59M74 91H92', 1.5, '#FFF1C1'),
  ],
};

export const POPCORN: Drawing = {
  background: ['#6C4AB6', '#3D2680'],
  shapes: [
    drawGroundShadow(88, 22),
    repeatAt(
      ['33 38', '66 38', '39 28', '60 27', '50 21', '45 37', '55 36'],
      drawCircle(0, 0, 8, '#FFF3CF'),
      drawCircle(2, 2, 3, '#F9D26B'),
    ),
    fillPath('M26 42H74L67 88H33Z', '#FFFFFF'),
    fillPath('M26 42H35L39 88H33ZM45 42H55L53.5 88H46.5ZM65 42H74L67 88H61Z', '#E0353D'),
    drawEllipse(50, 64, 11, 8, '#FBB117'),
  ],
};

export const VITAMINS: Drawing = {
  background: ['#BDE8E4', '#79C7C5'],
  shapes: [
    drawGroundShadow(84, 30),
    drawRect([28, 30, 38, 54], 8, '#B9651B'),
    drawRect([32, 18, 30, 13], 3, '#FFFFFF'),
    drawRect([28, 45, 38, 27], 0, '#FFF9EE'),
    strokePath('M47 52V65M40.5 58.5H53.5', 4.5, '#2DA47A'),
    strokePath('M70 81L79 76', 7, '#FBB117'),
  ],
};
