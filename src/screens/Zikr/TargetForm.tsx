import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {SectionTitle} from '../../components/SectionTitle';
import {Segments} from '../../components/Segments';
import {MAX_TARGET, parseTarget} from '../../domain/zikrTarget';
import type {ZikrCounter} from '../../services/duas/zikrCounters';

const PRESET_OPTIONS = ['10', '33', '34', '100', '1000'].map(value => ({
  value,
  label: value,
}));

interface Props {
  counter: ZikrCounter;
  onClose(): void;
}

export function TargetForm({counter, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [input, setInput] = useState(String(counter.get().target));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseTarget(input);
  // The form shares its route with the counter, so Back closes only the form.
  usePreventRemove(true, onClose);

  function submitForm(): void {
    setIsSubmitted(true);
    if (result.valid) {
      counter.setTarget(result.target);
      onClose();
    }
  }

  return (
    <>
      <SectionTitle>{counter.zikr.translit}</SectionTitle>
      <Field
        selectTextOnFocus
        testID="zikr-target"
        inputMode="numeric"
        enterKeyHint="done"
        label={t('duas.target.label')}
        value={input}
        error={
          isSubmitted && !result.valid
            ? t(`duas.target.errors.${result.error}`, {max: MAX_TARGET})
            : undefined
        }
        onChangeText={setInput}
        onSubmitEditing={submitForm}
      />
      <Segments
        label={t('duas.target.presets')}
        options={PRESET_OPTIONS}
        value={input}
        onChange={setInput}
      />
      <AppText variant="small" color="muted">
        {t('duas.target.hint')}
      </AppText>
      <Button label={t('common.save')} onPress={submitForm} />
      <Button kind="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
