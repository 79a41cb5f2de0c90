import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import { formatLocalDate } from '@daytile/domain/dates';

import type { DatePickerProps } from '@/services/date-picker';

const CONTROL_STYLE: CSSProperties = { minHeight: 44, font: 'inherit', borderRadius: 12 };

/** A form with the browser's own date or time input, labelled with `title`. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const isDateMode = props.mode === 'date';
  const [text, setText] = useState(lightFormat(props.value, isDateMode ? 'yyyy-MM-dd' : 'HH:mm'));

  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: '#0006' }}>
        <form
          style={{
            display: 'grid',
            gap: 12,
            width: 248,
            padding: 20,
            borderRadius: 20,
            font: '16px system-ui',
            colorScheme: props.colorScheme,
            background: 'Canvas',
            color: 'CanvasText',
          }}
          onSubmit={(event) => {
            event.preventDefault();
            props.onConfirm(
              parseISO(isDateMode ? text : `${formatLocalDate(props.value)}T${text}`),
            );
          }}
        >
          <label style={{ display: 'grid', gap: 8 }}>
            {props.title}
            <input
              required
              type={props.mode}
              value={text}
              min={props.minimumDate && formatLocalDate(props.minimumDate)}
              max={props.maximumDate && formatLocalDate(props.maximumDate)}
              onChange={(event) => setText(event.target.value)}
              style={CONTROL_STYLE}
            />
          </label>
          <button type="submit" style={CONTROL_STYLE}>
            {props.confirmLabel}
          </button>
          <button type="button" onClick={props.onCancel} style={CONTROL_STYLE}>
            {props.cancelLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
}
