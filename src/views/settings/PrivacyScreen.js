import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {FeatureRow} from '../../components/FeatureRow';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';

const TOPIC_ICONS = {
  shared: 'broadcast',
  stored: 'lock-outline',
  deleted: 'timer-sand',
  online: 'web',
  limits: 'eye-outline',
};

export function PrivacyScreen({navigation}) {
  const {t} = useTranslation();

  return (
    <Screen
      header={
        <Header
          title={t('settings.privacy.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <Card>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <View key={topic} style={styles.topic}>
            <FeatureRow
              icon={icon}
              title={t(`settings.privacy.${topic}.title`)}
              description={t(`settings.privacy.${topic}.description`)}
            />
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({topic: {padding: 14}});
