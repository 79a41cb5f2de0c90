import { CATEGORY_COLORS, CATEGORY_ICONS } from '@daytile/domain/categories';
import { categoryNameSchema } from '@daytile/domain/fields';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Switch } from '@/components/ui/Switch';
import { ICON_COLORS, RADII } from '@/constants/theme';
import type { CategoryFields } from '@/sync/mutations';
import { SWATCH_SIZE, SwatchGrid } from './SwatchGrid';

export interface CategoryFormProps {
  control: Control<CategoryFields>;
}

export function CategoryForm({ control }: CategoryFormProps): ReactElement {
  const { t } = useTranslation('categories');
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  const { value: icon, onChange: setIcon } = useController({ control, name: 'icon' }).field;
  const { value: defaultFixed, onChange: setDefaultFixed } = useController({
    control,
    name: 'defaultFixed',
  }).field;

  return (
    <>
      <YStack alignItems="center">
        <CategoryIcon category={{ icon, color }} size={72} isFilled />
      </YStack>
      <FormTextField
        control={control}
        name="name"
        schema={categoryNameSchema}
        label={t('name')}
        returnKeyType="done"
      />
      <ListSection>
        <ListRow
          title={t('fixed')}
          subtitle={t('fixedHint')}
          trailing={<Switch label={t('fixed')} value={defaultFixed} onChange={setDefaultFixed} />}
        />
      </ListSection>
      <SwatchGrid
        title={t('color')}
        options={CATEGORY_COLORS}
        value={color}
        ringColor={color}
        getLabel={(option) => t(`colorNames.${option}`)}
        renderOption={(option) => (
          <View
            style={{
              width: SWATCH_SIZE,
              height: SWATCH_SIZE,
              borderRadius: RADII.full,
              backgroundColor: option,
            }}
          />
        )}
        onChange={setColor}
      />
      <SwatchGrid
        title={t('icon')}
        options={CATEGORY_ICONS}
        value={icon}
        ringColor={color}
        getLabel={(option) => t(`iconNames.${option}`)}
        renderOption={(option) => (
          <CategoryIcon
            category={{ icon: option, color: option === icon ? color : ICON_COLORS.gray }}
            size={SWATCH_SIZE}
          />
        )}
        onChange={setIcon}
      />
    </>
  );
}
