import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Caption, Text } from '../../components/Text';
import { t } from '../../i18n';
import { LAYOUT } from '../../theme/theme';
import { EraseSheet } from './EraseSheet';
import { RequestLog } from './RequestLog';

const LAYERS = ['encryption', 'location', 'backups', 'notifications', 'appSwitcher'] as const;

export function PrivacyScreen() {
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);
  return (
    <Screen title={t('privacy.title')}>
      <ScreenContent>
        <Card style={LAYOUT.center}>
          <IconTile name="shield-lock-outline" tone="success" size={56} />
          <View>
            <Text role="heading" variant="heading" align="center">
              {t('privacy.headline')}
            </Text>
            <Caption align="center">{t('privacy.guarantee')}</Caption>
          </View>
        </Card>
        <RequestLog />
        <Section title={t('privacy.alwaysOn')}>
          <ListCard>
            {LAYERS.map((layer) => (
              <Row
                key={layer}
                isDense
                leading={<Icon name="check-circle" size={18} color="success" />}
                title={t(`privacy.layers.${layer}`)}
              />
            ))}
          </ListCard>
        </Section>
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant="danger"
          icon="delete-forever-outline"
          label={t('privacy.erase.action')}
          onPress={() => setIsEraseSheetOpen(true)}
        />
      </ScreenFooter>
      {isEraseSheetOpen && <EraseSheet onClose={() => setIsEraseSheetOpen(false)} />}
    </Screen>
  );
}
