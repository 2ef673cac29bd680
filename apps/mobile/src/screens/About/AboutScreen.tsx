import { version } from '../../../package.json';
import { BrandBanner } from '../../components/BrandBanner';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen, ScreenContent } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { t } from '../../i18n';

const CREDITS = [
  { key: 'engine', icon: 'expansion-card-variant' },
  { key: 'credits', icon: 'format-font' },
  { key: 'libraries', icon: 'code-tags' },
] as const;

export function AboutScreen() {
  return (
    <Screen title={t('settings.about.title')}>
      <ScreenContent>
        <BrandBanner />
        <Text color="textMuted">{t('pairing.introduction')}</Text>
        <ListCard>
          {CREDITS.map(({ key, icon }) => (
            <Row
              key={key}
              leading={<IconTile name={icon} />}
              title={t(`settings.about.${key}`)}
              subtitle={t(`settings.about.${key}Detail`)}
            />
          ))}
        </ListCard>
        <Caption align="center">{t('settings.about.version', { version })}</Caption>
      </ScreenContent>
    </Screen>
  );
}
