import { DEFAULT_CATEGORIES, type CategoryIconName } from '@daytile/domain/categories';
import type { ReactElement } from 'react';
import { CATEGORY_GLYPHS } from './category-glyphs';
import { IconCircle, type IconCircleProps } from './IconCircle';

export interface CategoryIconProps extends Omit<IconCircleProps, 'icon' | 'color'> {
  /** Drawn as Other when undefined. */
  category: { icon: CategoryIconName; color: string } | undefined;
}

export function CategoryIcon({
  category = DEFAULT_CATEGORIES.other,
  ...circleProps
}: CategoryIconProps): ReactElement {
  return (
    <IconCircle icon={CATEGORY_GLYPHS[category.icon]} color={category.color} {...circleProps} />
  );
}
