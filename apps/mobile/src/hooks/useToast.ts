import { getErrorText } from '../i18n/errorText';
import type { Toast } from '../stores/sessionStore';
import { useApp } from './useApp';

export function useToast() {
  const { session } = useApp().stores;
  const showToast = (toast: Toast) => session.setState({ toast });
  const showError = (error: unknown) => showToast({ tone: 'danger', ...getErrorText(error) });
  return { showToast, showError };
}
