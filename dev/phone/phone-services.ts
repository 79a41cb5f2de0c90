import { Alert } from 'react-native';

import type { MediaProcessor } from '@/services/media-processor';
import { createNativeServices } from '@/services/native/native-services';
import type { Services } from '@/services/services';

import { getDevApiUrl } from '../api-url';
import { type BillingOutcome, createFakeBilling } from '../fake-billing';

/** Android shows three buttons at most, so there a press outside the dialog cancels. */
function selectOutcome(): Promise<BillingOutcome> {
  return new Promise((resolve) => {
    const buttons = (['success', 'failure', 'expiry', 'cancel'] as const).map((outcome) => ({
      text: outcome,
      onPress: () => resolve(outcome),
    }));
    Alert.alert('Fake store', 'Select the outcome of this purchase.', buttons, {
      cancelable: true,
      onDismiss: () => resolve('cancel'),
    });
  });
}

export function createPhoneServices(compressVideo: MediaProcessor['compressVideo']): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl();
  const services = createNativeServices({ apiUrl, compressVideo });
  return { ...services, billing: createFakeBilling(services, selectOutcome) };
}
