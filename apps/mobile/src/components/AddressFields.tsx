import { StyleSheet, View } from 'react-native';

import type { AddressForm } from '../hooks/useAddressForm';
import { t } from '../i18n';
import { getErrorMessage } from '../i18n/errorText';
import { LAYOUT, useHasLargeText } from '../theme/theme';
import { Section } from './Section';
import { FieldError, TextBox } from './TextField';

export function AddressFields({ form, onEdit }: { form: AddressForm; onEdit(): void }) {
  const errorMessage = form.errorCode && getErrorMessage(form.errorCode);
  const isPortInvalid = form.errorCode === 'port_invalid';
  const hasLargeText = useHasLargeText();

  function editField(changes: { address: string } | { port: string }) {
    form.editFields(changes);
    onEdit();
  }

  return (
    <View style={LAYOUT.tightStack}>
      <View style={hasLargeText ? LAYOUT.tightStack : LAYOUT.columns}>
        <View style={!hasLargeText && styles.address}>
          <Section title={t('pairing.address')}>
            <TextBox
              label={t('pairing.address')}
              placeholder={t('pairing.addressPlaceholder')}
              value={form.address}
              errorMessage={isPortInvalid ? undefined : errorMessage}
              onChangeText={(address) => editField({ address })}
              onBlur={form.address ? form.commitFields : undefined}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="off"
              enterKeyHint="done"
            />
          </Section>
        </View>
        <View style={!hasLargeText && styles.port}>
          <Section title={t('pairing.port')}>
            <TextBox
              label={t('pairing.port')}
              value={form.port}
              errorMessage={isPortInvalid ? errorMessage : undefined}
              onChangeText={(port) => editField({ port })}
              onBlur={form.address ? form.commitFields : undefined}
              inputMode="numeric"
              enterKeyHint="done"
            />
          </Section>
        </View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  address: { flex: 7 },
  port: { flex: 3 },
});
