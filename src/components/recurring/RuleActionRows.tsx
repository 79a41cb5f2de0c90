import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recurring } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useToday } from '@/hooks/useToday';
import { getRuleStatus } from '@/utils/recurring-rules';

import { DeleteRuleSheet } from './DeleteRuleSheet';
import { useRulePause } from './useRulePause';

export interface RuleActionRowsProps {
  rule: Recurring;
  onDeleted: () => void;
}

export function RuleActionRows({ rule, onDeleted }: RuleActionRowsProps): ReactElement {
  const { t } = useTranslation(['recurring', 'common']);
  const status = getRuleStatus(rule, useToday());
  const togglePause = useRulePause();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListSection footnote={t('form.futureOnly')}>
        {(rule.paused || status === 'active') && (
          <ListRow
            title={t(rule.paused ? 'resume' : 'pause')}
            leading={<Icon icon={rule.paused ? Play : Pause} color="accent" />}
            hasChevron={false}
            onPress={() => togglePause(rule)}
          />
        )}
        <ListRow
          isDestructive
          title={t('common:actions.delete')}
          leading={<Icon icon={Trash} color="danger" />}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      {isConfirming && (
        <DeleteRuleSheet rule={rule} onClose={() => setIsConfirming(false)} onDeleted={onDeleted} />
      )}
    </>
  );
}
