import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { ThemeColors } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

type Drawing = (colors: ThemeColors) => ReactElement;

/** Each is drawn on the 72-unit square tile in front. */
const DRAWINGS = {
  photo: (colors) => (
    <>
      <Circle cx={50} cy={22} r={7} fill={colors.gold} />
      <Path d="M34 58l13-19 13 19z" fill={colors.tint2} stroke={colors.tint2} strokeWidth={5} />
      <Path d="M12 58l15-28 16 28z" fill={colors.accent} stroke={colors.accent} strokeWidth={5} />
    </>
  ),
  map: (colors) => (
    <>
      <Path d="M12 58q12-7 24 0t24 0" stroke={colors.tint2} strokeWidth={5} />
      <Path d="M36 53C25 42 20 35 20 27a16 16 0 0 1 32 0c0 8-5 15-16 26z" fill={colors.accent} />
      <Circle cx={36} cy={27} r={6.5} fill={colors.gold} />
    </>
  ),
  chart: (colors) => (
    <>
      <Rect x={13} y={38} width={12} height={21} rx={5} fill={colors.tint2} />
      <Rect x={30} y={14} width={12} height={45} rx={5} fill={colors.accent} />
      <Rect x={47} y={28} width={12} height={31} rx={5} fill={colors.gold} />
    </>
  ),
  search: (colors) => (
    <>
      <Circle cx={32} cy={32} r={16} fill={colors.tint1} stroke={colors.accent} strokeWidth={6} />
      <Path d="M45 45l12 12" stroke={colors.accent} strokeWidth={7} />
      <Path d="M24 31a8 8 0 0 1 7-7" stroke={colors.gold} strokeWidth={4} />
    </>
  ),
  recurring: (colors) => (
    <>
      <Path d="M16 32a21 21 0 0 1 38-7m1-10v11H44" stroke={colors.accent} strokeWidth={5} />
      <Path d="M56 40a21 21 0 0 1-38 7m-1 10V46h11" stroke={colors.tint2} strokeWidth={5} />
      <Circle cx={36} cy={36} r={7} fill={colors.gold} />
    </>
  ),
  group: (colors) => (
    <>
      <Circle cx={48} cy={28} r={7.5} fill={colors.gold} />
      <Path d="M35 53a13 13 0 0 1 26 0q0 4-4 4H35z" fill={colors.tint2} />
      <Circle cx={27} cy={25} r={9.5} fill={colors.accent} />
      <Path d="M11 53c0-20 32-20 32 0q0 4-4 4H15q-4 0-4-4z" fill={colors.accent} />
    </>
  ),
  budget: (colors) => (
    <>
      <Circle cx={36} cy={36} r={20} stroke={colors.tint1} strokeWidth={8} />
      <Path d="M36 16a20 20 0 1 1-17.3 30" stroke={colors.accent} strokeWidth={8} />
      <Circle cx={36} cy={36} r={8} fill={colors.gold} />
    </>
  ),
  file: (colors) => (
    <>
      <Rect x={17} y={11} width={38} height={50} rx={8} fill={colors.tint1} />
      <Path d="M26 25h20M26 35h20M26 45h9" stroke={colors.accent} strokeWidth={4} />
      <Circle cx={52} cy={54} r={9} fill={colors.gold} />
    </>
  ),
  lock: (colors) => (
    <>
      <Path d="M25 33v-8a11 11 0 0 1 22 0v8" stroke={colors.tint2} strokeWidth={6} />
      <Rect x={16} y={30} width={40} height={30} rx={9} fill={colors.accent} />
      <Circle cx={36} cy={45} r={6} fill={colors.gold} />
    </>
  ),
  offline: (colors) => (
    <>
      <Path
        d="M23 52a12 12 0 0 1-1-24 15 15 0 0 1 29 3 10.5 10.5 0 0 1-1 21z"
        fill={colors.tint2}
      />
      <Path d="M17 16l38 42" stroke={colors.card} strokeWidth={11} />
      <Path d="M17 16l38 42" stroke={colors.accent} strokeWidth={5} />
    </>
  ),
  success: (colors) => (
    <>
      <Circle cx={36} cy={36} r={23} fill={colors.accent} />
      <Path d="M26 37l7 7 14-15" stroke={colors.card} strokeWidth={5} />
    </>
  ),
  error: (colors) => (
    <>
      <Path d="M36 17l21 37H15z" fill={colors.gold} stroke={colors.gold} strokeWidth={9} />
      <Path d="M36 29v12M36 50v.1" stroke={colors.onGold} strokeWidth={5} />
    </>
  ),
} satisfies Record<string, Drawing>;

export type IllustrationSubject = keyof typeof DRAWINGS;

export interface IllustrationProps {
  subject: IllustrationSubject;
  width?: number;
}

/** Three fanned day tiles, the front one showing `subject`. */
export function Illustration({ subject, width = 168 }: IllustrationProps): ReactElement {
  const colors = useThemeColors();

  return (
    <Svg aria-hidden width={width} height={(width * 108) / 168} viewBox="0 0 168 108">
      <G transform="rotate(-13 46 62)">
        <Rect x={16} y={28} width={60} height={68} rx={16} fill={colors.tint1} />
      </G>
      <G transform="rotate(12 122 62)">
        <Rect x={92} y={28} width={60} height={68} rx={16} fill={colors.tint2} />
      </G>
      <Rect
        x={44}
        y={10}
        width={80}
        height={88}
        rx={20}
        fill={colors.card}
        stroke={colors.border}
      />
      <G transform="translate(48 18)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        {DRAWINGS[subject](colors)}
      </G>
      <Circle cx={143} cy={13} r={4} fill={colors.gold} />
      <Circle cx={24} cy={16} r={2.5} fill={colors.tint3} />
    </Svg>
  );
}
