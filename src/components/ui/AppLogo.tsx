import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { LOGO } from '@/constants/logo';

export interface AppLogoProps {
  size?: number;
}

export function AppLogo({ size = 56 }: AppLogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.radius} fill={LOGO.background} />
      {LOGO.tiles.map(({ radius, ...tile }, index) => (
        <Rect key={index} {...tile} width={LOGO.tileSize} height={LOGO.tileSize} rx={radius} />
      ))}
    </Svg>
  );
}
