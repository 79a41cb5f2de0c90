import type { ReactElement } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { Point } from './projection';

const TILE_WIDTH = 520;
const TILE_HEIGHT = 900;
const PALETTES = {
  light: { land: '#E8EBE4', road: '#FFFFFF', park: '#CFE4C3', water: '#B8D7EF' },
  dark: { land: '#1A1E22', road: '#2C3239', park: '#1E3326', water: '#17304A' },
};

interface MapBackdropProps {
  colorScheme: 'light' | 'dark';
  offset: Point;
}

/** A repeating drawing of streets, parks and a river. It shows no real place. */
export function MapBackdrop({ colorScheme, offset }: MapBackdropProps): ReactElement {
  const { land, road, park, water } = PALETTES[colorScheme];
  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Defs>
        <Pattern
          id="streets"
          patternUnits="userSpaceOnUse"
          x={offset.x}
          y={offset.y}
          width={TILE_WIDTH}
          height={TILE_HEIGHT}
        >
          <Rect width={TILE_WIDTH} height={TILE_HEIGHT} fill={land} />
          <Rect x={228} y={172} width={104} height={90} rx={18} fill={park} />
          <Rect x={104} y={640} width={72} height={64} rx={16} fill={park} />
          <Path
            d="M0 450C110 410 200 490 320 486S450 476 520 450"
            fill="none"
            stroke={water}
            strokeWidth={52}
          />
          <Path
            d="M60 0Q110 450 60 900M212 0Q180 450 212 900M340 0Q366 450 340 900M0 150Q260 110 520 150M0 310Q260 284 520 310M0 600Q260 570 520 600M0 760Q260 740 520 760"
            fill="none"
            stroke={road}
            strokeWidth={7}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#streets)" />
    </Svg>
  );
}
