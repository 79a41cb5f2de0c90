import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, type ThemeColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

type Tile = { image: number } | { color: ThemeColorName };

const TILE_ROWS: Tile[][] = [
  [
    { color: 'tint3' },
    { image: require('../../../assets/mosaic/citrus.svg') },
    { color: 'tint2' },
    { image: require('../../../assets/mosaic/avocado.svg') },
    { image: require('../../../assets/mosaic/bag.svg') },
  ],
  [
    { color: 'tint1' },
    { image: require('../../../assets/mosaic/latte.svg') },
    { image: require('../../../assets/mosaic/strawberry.svg') },
    { color: 'accentFill' },
    { image: require('../../../assets/mosaic/ice-cream.svg') },
  ],
  [
    { image: require('../../../assets/mosaic/croissant.svg') },
    { color: 'tint3' },
    { image: require('../../../assets/mosaic/burger.svg') },
    { image: require('../../../assets/mosaic/bibimbap.svg') },
    { color: 'tint2' },
  ],
  [
    { color: 'tint2' },
    { color: 'tint1' },
    { color: 'tint2' },
    { color: 'tint1' },
    { color: 'tint3' },
  ],
];

const VISIBLE_COLUMN_COUNT = 4.1;

export function SignInMosaic(): ReactElement {
  const colors = useThemeColors();
  const { width } = useWindowDimensions();
  const size = width / VISIBLE_COLUMN_COUNT;
  const tileStyle = { width: size, height: size, borderRadius: RADII.card };

  return (
    <YStack aria-hidden flexGrow={1} minHeight={120} overflow="hidden">
      <YStack
        position="absolute"
        top={-size / 4}
        left={0}
        right={0}
        alignItems="center"
        gap="$2"
        rotate="-8deg"
      >
        {TILE_ROWS.map((tiles, rowIndex) => (
          <XStack key={rowIndex} gap="$2">
            {tiles.map((tile, columnIndex) =>
              'color' in tile ? (
                <View
                  key={columnIndex}
                  style={[tileStyle, { backgroundColor: colors[tile.color] }]}
                />
              ) : (
                <Image key={columnIndex} source={tile.image} style={tileStyle} />
              ),
            )}
          </XStack>
        ))}
      </YStack>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0.55, 1]}
        style={StyleSheet.absoluteFill}
      />
    </YStack>
  );
}
