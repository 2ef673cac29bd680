import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorText } from '../i18n/errorText';
import { LAYOUT, RADII, SPACING, type Tone, TONES, useColors } from '../theme/theme';
import { type Action, TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Caption, FixedArea, Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({ tone, title, detail, icon = DEFAULT_ICONS[tone], action }: BannerProps) {
  const { foreground, background } = TONES[tone];
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[LAYOUT.row, styles.banner, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={LAYOUT.fill}>
        <Text variant="captionStrong" color={foreground}>
          {title}
        </Text>
        {detail ? <Caption color={foreground}>{detail}</Caption> : null}
      </View>
      {action && (
        <FixedArea style={styles.action}>
          <TextButton {...action} color={foreground} />
        </FixedArea>
      )}
    </View>
  );
}

/** Renders nothing when `error` is undefined. */
export function ErrorBanner({ error, action }: { error: unknown; action?: Action }) {
  return error === undefined ? null : (
    <Banner tone="danger" {...getErrorText(error)} action={action} />
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: 72 },
  banner: {
    borderRadius: RADII.input,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    gap: 10,
  },
});
