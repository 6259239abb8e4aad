import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from './routes';

/** The server's notifications use the same paths. */
export const linkingConfig: LinkingOptions<RootStackParamList>['config'] = {
  // A linked screen opens above Home, so that Back has somewhere to go.
  initialRouteName: 'Main',
  screens: {
    Main: { path: '', screens: { Home: '', DriverHome: 'drive' } },
    Job: 'jobs/:jobId',
    JobChat: 'jobs/:jobId/chat',
    Receipt: 'receipts/:jobId',
    ActiveJob: 'active-job/:jobId',
    History: 'history',
    SavedAddresses: 'addresses',
    PaymentMethods: 'payment-methods',
    Earnings: 'earnings',
    Payout: 'payouts/:payoutId',
    BankDetails: 'bank-details',
    ApplyToDrive: 'apply',
    Support: 'support',
    SupportThread: 'support/:threadId',
    Profile: 'profile',
    Terms: 'terms',
  },
};

export function createLinking(): LinkingOptions<RootStackParamList> {
  return { prefixes: [createURL('/')], config: linkingConfig };
}
