import { addMonthsToMonth, getMonthOfDate } from '@daytile/domain/dates';
import { dateSchema, monthSchema } from '@daytile/domain/fields';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useToday } from './useToday';

export interface SavedExpense {
  id: string;
  date: string;
}

export interface HomeMonth {
  month: string;
  isCurrentMonth: boolean;
  /** The expense that has just been saved, until the user changes the month. */
  savedExpense: SavedExpense | null;
  canStep: (step: number) => boolean;
  stepMonth: (step: number) => void;
  showCurrentMonth: () => void;
}

/** Follows today's month until the user picks another or saves an expense in another. */
export function useHomeMonth(): HomeMonth {
  const currentMonth = getMonthOfDate(useToday());
  const { savedId, savedDate } = useLocalSearchParams<{ savedId?: string; savedDate?: string }>();
  const [choice, setChoice] = useState<{ month: string | null; savedId?: string }>({ month: null });

  const date = dateSchema.safeParse(savedDate).data;
  const savedExpense = useMemo(
    () => (savedId && date && savedId !== choice.savedId ? { id: savedId, date } : null),
    [savedId, date, choice.savedId],
  );
  const month = savedExpense ? getMonthOfDate(savedExpense.date) : (choice.month ?? currentMonth);

  function canStep(step: number): boolean {
    return monthSchema.safeParse(addMonthsToMonth(month, step)).success;
  }

  return {
    month,
    isCurrentMonth: month === currentMonth,
    savedExpense,
    canStep,
    stepMonth: (step) => {
      if (canStep(step)) setChoice({ month: addMonthsToMonth(month, step), savedId });
    },
    showCurrentMonth: () => setChoice({ month: null, savedId }),
  };
}
