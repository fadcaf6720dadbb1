import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {methodOfCountry} from '../../domain/times/methods';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {space} from '../../theme';
import {METHOD_IDS, type MethodId, type TimesConfig} from '../../types/prayer';
import {DEFAULT_METHOD} from '../../types/settings';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {MethodOption} from './MethodOption';

const FIRST_FRAME_METHOD_COUNT = 6;

interface Props {
  config: TimesConfig;
  /** ISO code of the location's country, whose method is listed after the default. */
  country: string | null;
  /** Initially lists only the default, the country's and the selected method. */
  collapsed?: boolean;
  /** Shown after the hint. */
  note?: string;
  onSelect(method: MethodId): void;
}

export function MethodPicker({
  config,
  country,
  collapsed = false,
  note,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(collapsed);
  const countryMethod = methodOfCountry(country);
  const methods = new Set<MethodId>([
    DEFAULT_METHOD,
    countryMethod ?? DEFAULT_METHOD,
    ...(isCollapsed ? [config.method] : METHOD_IDS),
  ]);
  const mountedCount = useIsFirstFrame()
    ? FIRST_FRAME_METHOD_COUNT
    : methods.size;
  return (
    <View style={styles.list}>
      <AppText variant="small" color="muted">
        {t('times.method.hint')} {note}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('times.method.title')}
        style={styles.list}
      >
        {[...methods].slice(0, mountedCount).map(method => (
          <MethodOption
            key={method}
            method={method}
            config={config}
            isRecommended={method === countryMethod}
            onSelect={onSelect}
          />
        ))}
      </View>
      {isCollapsed && (
        <Button
          kind="text"
          icon="chevron-down"
          label={t('times.method.showAll')}
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: space.s}});
