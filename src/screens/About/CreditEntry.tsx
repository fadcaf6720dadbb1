import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useServices} from '../../contexts/ServicesContext';
import {space} from '../../theme';
import type {Credit} from './credits';

export function CreditEntry({title, paragraphs, links}: Credit): ReactElement {
  const {t} = useTranslation();
  const {device, notices} = useServices();

  function openLink(url: string): void {
    device
      .openUrl(url)
      .catch(() => notices.show({text: t('settings.about.linkFailed', {url})}));
  }

  return (
    <Card>
      <AppText role="heading" variant="strong" color="heading">
        {title}
      </AppText>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} variant="small">
          {paragraph}
        </AppText>
      ))}
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({label, url}) => (
            <Button
              key={url}
              role="link"
              kind="tonal"
              label={label}
              onPress={() => openLink(url)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});
