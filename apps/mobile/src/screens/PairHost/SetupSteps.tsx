import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Caption } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { LAYOUT, SPACING } from '../../theme/theme';
import { CodeBox } from './CodeBox';

const STEPS = ['install', 'start', 'scan'] as const;

export function SetupSteps() {
  const [expandedStep, setExpandedStep] = useState<string>();
  return (
    <ListCard>
      {STEPS.map((step, index) => {
        const isExpanded = step === expandedStep;
        return (
          <View key={step}>
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => setExpandedStep(isExpanded ? undefined : step)}
            >
              <Row
                isDense
                leading={<Badge tone="primary" label={String(index + 1)} />}
                title={t(`pairing.steps.${step}.title`)}
                trailing={
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={18}
                    color="textMuted"
                  />
                }
              />
            </Touchable>
            {isExpanded && (
              <View style={[LAYOUT.tightStack, styles.detail]}>
                <Caption>{t(`pairing.steps.${step}.detail`)}</Caption>
                {step === 'start' && <CodeBox code={t('pairing.bridgeCommand')} />}
              </View>
            )}
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  detail: { paddingBottom: SPACING.card },
});
