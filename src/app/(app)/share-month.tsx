import { monthSchema } from '@daytile/domain/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MonthImageScreen } from '@/components/month-image/MonthImageScreen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';

export default function ShareMonthRoute(): ReactElement {
  const month = monthSchema.safeParse(useLocalSearchParams().month).data;
  return month ? <MonthImageScreen month={month} /> : <NotFoundScreen />;
}
