import {formatMoney} from '@chalkspot/core/billing/money';
import type {Wallet} from '@chalkspot/core/billing/schemas';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../contexts/ToastContext';
import {useRefreshBalances, useWallet} from '../../queries/billing/wallet';

const TONE_BY_OUTCOME = {
  succeeded: 'good',
  declined: 'bad',
  abandoned: 'info',
} as const;

/** While its screen is focused, waits for the server to settle the latest top-up and shows the outcome. */
export const useTopUpOutcome = (): void => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const isFocused = useIsFocused();
  const wallet = useWallet(isFocused).data;
  const refreshBalances = useRefreshBalances();
  const previousWallet = useRef(wallet);

  const announceOutcome = useEffectEvent(
    (
      {latestTopUp: previous}: Wallet,
      {latestTopUp: topUp, currency}: Wallet,
    ) => {
      const hasChanged =
        topUp?.id !== previous?.id || topUp?.status !== previous?.status;
      if (!isFocused || !hasChanged || !topUp || topUp.status === 'pending') {
        return;
      }
      const outcome = topUp.failureReason ?? 'succeeded';
      showToast({
        tone: TONE_BY_OUTCOME[outcome],
        message: t(`billing.topUp.outcomes.${outcome}`, {
          amount: formatMoney(topUp.amountMinor, currency),
        }),
      });
      refreshBalances();
    },
  );

  useEffect(() => {
    if (previousWallet.current && wallet) {
      announceOutcome(previousWallet.current, wallet);
    }
    previousWallet.current = wallet;
  }, [wallet]);
};
