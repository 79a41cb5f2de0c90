import { THEMES } from './theme';

const { accentFill, onFill, gold } = THEMES.light;

/** The mark on a square of `size` units, shared by the in-app logo and the icon generator. */
export const LOGO = {
  size: 100,
  radius: 26,
  background: accentFill,
  tileSize: 27,
  tiles: [
    { x: 19.5, y: 19.5, radius: 8, fill: onFill, opacity: 0.45 },
    { x: 53.5, y: 19.5, radius: 8, fill: onFill, opacity: 1 },
    { x: 19.5, y: 53.5, radius: 8, fill: onFill, opacity: 0.75 },
    { x: 53.5, y: 53.5, radius: 13.5, fill: gold, opacity: 1 },
  ],
};
