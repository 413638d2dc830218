import type {TFunction} from 'i18next';
import {createContext, type PropsWithChildren, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from '../api/errors';
import {useRequiredContext} from './useRequiredContext';

const TOAST_DURATION_MS = 5000;

export interface ToastContent {
  tone: 'good' | 'info' | 'warning' | 'bad';
  message: string;
  action?: {label: string; onPress(): void};
}

interface Toaster {
  showToast(content: ToastContent): void;
  /** Shows the server's message for a refusal, and a general one for other errors. */
  showErrorToast(error: unknown): void;
  hideToast(): void;
  /** Shows the current toast again after the sheet that hosted it has closed. */
  restoreToast(): void;
}

const createToaster = (t: TFunction): Toaster => {
  let current: {content: ToastContent; hideAtMs: number} | undefined;

  const restoreToast = (): void => {
    if (current && current.hideAtMs > Date.now()) {
      Toast.show({
        type: 'message',
        props: current.content,
        visibilityTime: current.hideAtMs - Date.now(),
      });
    }
  };
  const showToast = (content: ToastContent): void => {
    current = {content, hideAtMs: Date.now() + TOAST_DURATION_MS};
    restoreToast();
    AccessibilityInfo.announceForAccessibility(content.message);
  };
  return {
    showToast,
    restoreToast,
    showErrorToast: error =>
      showToast({tone: 'bad', message: describeError(error, t)}),
    hideToast: () => {
      current = undefined;
      Toast.hide();
    },
  };
};

const ToastContext = createContext<Toaster | null>(null);

export const ToastProvider = ({
  children,
}: PropsWithChildren): React.JSX.Element => {
  const {t} = useTranslation();
  const [toaster] = useState(() => createToaster(t));
  return <ToastContext value={toaster}>{children}</ToastContext>;
};

export const useToast = (): Toaster =>
  useRequiredContext(ToastContext, 'ToastProvider');
