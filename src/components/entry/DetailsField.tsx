import { noteSchema, placeLabelSchema } from '@daytile/domain/fields';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { EntryModel } from '@/hooks/useEntryModel';
import { findFieldError } from '@/utils/field-error';

export interface DetailsFieldProps {
  model: EntryModel;
}

/** The sheet writes to the draft while the user types, so closing it loses nothing. */
export function DetailsField({
  model: { store, draft, placeLabel },
}: DetailsFieldProps): ReactElement {
  const { t } = useTranslation('entry');
  const { t: translateCommon } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { updateDraft } = store.getState();
  const hasNote = draft.note.trim() !== '';
  const text = [draft.note.trim(), placeLabel.trim()].filter(Boolean).join(' · ');
  const noteError = findFieldError(noteSchema, draft.note, translateCommon);
  const placeError = findFieldError(placeLabelSchema, placeLabel, translateCommon);

  function submitDetails(): void {
    if (noteError === null && placeError === null) setIsOpen(false);
  }

  return (
    <>
      <Touchable
        label={text ? t('details.label', { text }) : t('details.add')}
        feedback="fade"
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        {text !== '' && !hasNote && <Icon icon={MapPin} size={14} color="textMuted" />}
        <AppText variant="callout" color={text ? 'text' : 'textMuted'} numberOfLines={1}>
          {text || t('details.add')}
        </AppText>
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('details.title')}>
        <TextField
          autoFocus
          label={t('details.note')}
          placeholder={t('details.notePlaceholder')}
          defaultValue={draft.note}
          error={noteError}
          returnKeyType="done"
          onChangeText={(note) => updateDraft({ note })}
          onSubmitEditing={submitDetails}
        />
        <TextField
          label={t('details.place')}
          placeholder={t('details.placePlaceholder')}
          icon={MapPin}
          defaultValue={placeLabel}
          error={placeError}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={(typedLabel) => updateDraft({ placeLabel: typedLabel })}
          onSubmitEditing={submitDetails}
        />
        <Button label={translateCommon('actions.done')} onPress={submitDetails} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    height: MIN_TARGET_SIZE,
    // The target overlaps the amount and the gap below, which are not tappable.
    marginTop: -12,
    marginBottom: -9,
  },
});
