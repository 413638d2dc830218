import {formatMoney} from '@chalkspot/core/billing/money';
import axios from 'axios';
import type {Checkout} from '../../../src/services/billing';
import {showSystemSheet} from '../system/systemSheetStore';

const STATUS_BY_TEST_CARD = {
  'Test card that succeeds': 'succeeded',
  'Test card that declines': 'failed',
};

/** A payment sheet with test cards. The dev server signs the result and sends it to the real confirmation route. */
export const checkout: Checkout = {
  openCheckout: async checkoutUrl => {
    const {search, searchParams} = new URL(checkoutUrl);
    const amount = formatMoney(
      Number(searchParams.get('amountMinor')),
      searchParams.get('currency') ?? '',
    );
    const choice = await showSystemSheet({
      title: 'Test payment',
      message: `Pay ${amount}. No money moves.`,
      choices: [
        'Test card that succeeds',
        'Test card that declines',
        'Leave without an answer',
        'Cancel',
      ],
    });
    if (choice === 'Cancel') {
      return 'cancelled';
    }
    if (choice !== 'Leave without an answer') {
      await axios.post(`/dev/checkout/${STATUS_BY_TEST_CARD[choice]}${search}`);
    }
    return 'awaitingConfirmation';
  },
};
