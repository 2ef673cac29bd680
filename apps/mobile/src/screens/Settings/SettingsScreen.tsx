import { useNavigation } from '@react-navigation/native';

import { version } from '../../../package.json';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { LinkRow } from '../../components/Row';
import { Screen, ScreenContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { CacheRow } from './CacheRow';
import { HostSection } from './HostSection';
import { QueueSection } from './QueueSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen isTab title={t('common.tabs.Settings')}>
      <ScreenContent>
        <HostSection />
        <QueueSection />
        <Section title={t('settings.yourData')}>
          <ListCard>
            <LinkRow
              leading={<IconTile name="shield-lock-outline" tone="success" />}
              title={t('privacy.title')}
              subtitle={t('settings.privacyHint')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <CacheRow />
          </ListCard>
        </Section>
        <ListCard>
          <LinkRow
            leading={<IconTile name="information-outline" />}
            title={t('settings.about.title')}
            subtitle={t('settings.about.hint', { version })}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}
