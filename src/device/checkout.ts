import {Linking} from 'react-native';
import type {Checkout} from '../services/billing';

/** The page opens in the browser, so card details never pass through the app. */
export const createCheckout = (): Checkout => ({
  openCheckout: async checkoutUrl => {
    await Linking.openURL(checkoutUrl);
    return 'awaitingConfirmation';
  },
});
