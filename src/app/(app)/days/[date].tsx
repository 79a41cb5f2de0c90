import { dateSchema } from '@daytile/domain/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DayScreen } from '@/components/day/DayScreen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';

export default function DayRoute(): ReactElement {
  const date = dateSchema.safeParse(useLocalSearchParams().date).data;
  return date ? <DayScreen date={date} /> : <NotFoundScreen />;
}
