import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createCheckout} from '../../src/device/checkout';
import PdfView from '../../src/device/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('opens the payment page in the browser and claims no result', async () => {
  const result = await createCheckout().openCheckout(
    'https://pay.example/checkout',
  );

  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example/checkout');
  expect(result).toBe('awaitingConfirmation');
});

test('shows the downloaded file with certificate checks on', () => {
  const onError = jest.fn();

  render(
    <PdfView file={{uri: 'file:///cache/invoice.pdf'}} onError={onError} />,
  );

  expect(screen.root.props).toMatchObject({
    source: {uri: 'file:///cache/invoice.pdf'},
    trustAllCerts: false,
    onError,
  });
});
