import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OFFSET_DIRECTIONS,
  parseOffset,
  setOffsetMinutes,
  type OffsetDraft,
} from '../../domain/alarms/offsetDraft';
import {Choice} from '../Choice';
import {Field} from '../Field';

interface Props {
  value: OffsetDraft;
  maxMinutes: number;
  onChange(value: OffsetDraft): void;
}

/** Edits a signed offset as a direction and a number of minutes, and shows its validation error. */
export function OffsetField({
  value,
  maxMinutes,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {error} = parseOffset(value, maxMinutes);
  return (
    <>
      <Choice
        label={t('alarms.offset.label')}
        options={OFFSET_DIRECTIONS.map(direction => ({
          value: direction,
          label: t(`alarms.offset.directions.${direction}`),
        }))}
        value={value.direction}
        onChange={direction => onChange({...value, direction})}
      />
      {value.direction !== 'none' && (
        <Field
          testID="offset-minutes"
          label={t(`alarms.offset.minutes.${value.direction}`, {maxMinutes})}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          value={value.minutes}
          error={error && t(`alarms.errors.${error}`, {maxMinutes})}
          onChangeText={text => onChange(setOffsetMinutes(value, text))}
        />
      )}
    </>
  );
}
