import type { CurrencyCode } from '@daytile/domain/currencies';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ICON_COLORS } from '@/constants/theme';
import { CurrencySheet } from './CurrencySheet';

export interface CurrencyRowProps {
  title: string;
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
}

export function CurrencyRow({ title, value, onChange }: CurrencyRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        value={value}
        leading={<IconCircle icon={Coins} color={ICON_COLORS.green} />}
        onPress={() => setIsOpen(true)}
      />
      <CurrencySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
