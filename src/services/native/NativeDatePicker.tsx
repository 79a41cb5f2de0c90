import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Modal,
  Platform,
  PlatformColor,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';

import type { DatePickerProps } from '../date-picker';

/** Android's picker is a dialog with its own buttons, which reopens whenever a prop changes. */
function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onValueChange={(_event, value) => props.onConfirm(value)}
      onDismiss={props.onCancel}
    />
  ));
  return dialog;
}

/** The iOS picker is an inline view, so it gets a modal in the system's own colours. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(props.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={props.onCancel} />
      <View style={styles.layer}>
        <View
          style={[
            styles.card,
            { backgroundColor: PlatformColor('secondarySystemGroupedBackground') },
          ]}
        >
          <Text role="heading" style={[styles.title, { color: PlatformColor('label') }]}>
            {props.title}
          </Text>
          <DateTimePicker
            mode={props.mode}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            value={selectedValue}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            locale={props.locale}
            themeVariant={props.colorScheme}
            onValueChange={(_event, value) => setSelectedValue(value)}
          />
          <View style={styles.buttons}>
            <Button title={props.cancelLabel} onPress={props.onCancel} />
            <Button title={props.confirmLabel} onPress={() => props.onConfirm(selectedValue)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'black', opacity: 0.4 },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: { borderRadius: 20, paddingVertical: 12 },
  title: { paddingVertical: 8, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 12 },
});
