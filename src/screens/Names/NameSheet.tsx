import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ArabicText} from '../../components/ArabicText';
import {Card} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import {useTheme} from '../../contexts/ThemeContext';
import {space} from '../../theme';
import type {DivineName} from '../../types/duas';

interface Props {
  name: DivineName;
  onClose(): void;
}

export function NameSheet({name, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {largeText} = useTheme();
  const {number, ar, translit, meaning, explanation} = name;
  // At font scale 2, size 48 would wrap a Name in the middle of a word.
  const arabicSize = largeText ? 30 : 48;
  return (
    <Sheet title={translit} onClose={onClose}>
      <Card tone="tint">
        <ArabicText size={arabicSize} align="center">
          {ar}
        </ArabicText>
        <AppText variant="caption" color="muted" align="center">
          {t('duas.names.position', {number})}
        </AppText>
      </Card>
      <View style={styles.meaning}>
        <AppText
          variant={largeText ? 'strong' : 'heading'}
          color="primary"
          align="center"
        >
          {meaning}
        </AppText>
        <AppText color="heading" align="center">
          {explanation}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({meaning: {gap: space.xs}});
