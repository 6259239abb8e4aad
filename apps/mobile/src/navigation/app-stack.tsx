import { ConfirmIdentifierScreen } from '@/features/account/screens/confirm-identifier-screen';
import { DeleteAccountScreen } from '@/features/account/screens/delete-account-screen';
import { EditNameScreen } from '@/features/account/screens/edit-name-screen';
import { LinkIdentifierScreen } from '@/features/account/screens/link-identifier-screen';
import { ProfileScreen } from '@/features/account/screens/profile-screen';
import { TermsScreen } from '@/features/account/screens/terms-screen';
import { ActiveJobScreen } from '@/features/active-job/screens/active-job-screen';
import { SavedAddressScreen } from '@/features/addresses/screens/saved-address-screen';
import { SavedAddressesScreen } from '@/features/addresses/screens/saved-addresses-screen';
import { ApplyToDriveScreen } from '@/features/apply/screens/apply-to-drive-screen';
import { RenewInsuranceScreen } from '@/features/apply/screens/renew-insurance-screen';
import { PinDropScreen } from '@/features/booking/screens/pin-drop-screen';
import { QuoteScreen } from '@/features/booking/screens/quote-screen';
import { SaveStopScreen } from '@/features/booking/screens/save-stop-screen';
import { StopDetailsScreen } from '@/features/booking/screens/stop-details-screen';
import { WhatScreen } from '@/features/booking/screens/what-screen';
import { WhenScreen } from '@/features/booking/screens/when-screen';
import { WhereScreen } from '@/features/booking/screens/where-screen';
import { JobChatScreen } from '@/features/chat/screens/job-chat-screen';
import { BankDetailsScreen } from '@/features/earnings/screens/bank-details-screen';
import { EarningsScreen } from '@/features/earnings/screens/earnings-screen';
import { PayoutScreen } from '@/features/earnings/screens/payout-screen';
import { JobScreen } from '@/features/job/screens/job-screen';
import { AddCardScreen } from '@/features/payments/screens/add-card-screen';
import { PaymentMethodsScreen } from '@/features/payments/screens/payment-methods-screen';
import { HistoryScreen } from '@/features/receipts/screens/history-screen';
import { ReceiptScreen } from '@/features/receipts/screens/receipt-screen';
import { NewSupportThreadScreen } from '@/features/support/screens/new-support-thread-screen';
import { SupportScreen } from '@/features/support/screens/support-screen';
import { SupportThreadScreen } from '@/features/support/screens/support-thread-screen';

import { MainDrawer } from './main-drawer';
import { RootStack, stackScreenOptions } from './stack';

export function AppStack() {
  return (
    <RootStack.Navigator screenOptions={stackScreenOptions}>
      <RootStack.Screen name="Main" component={MainDrawer} />

      {/* Booking */}
      <RootStack.Screen name="NewJobWhere" component={WhereScreen} />
      <RootStack.Screen name="PinDrop" component={PinDropScreen} />
      <RootStack.Screen name="StopDetails" component={StopDetailsScreen} />
      <RootStack.Screen name="SaveStop" component={SaveStopScreen} />
      <RootStack.Screen name="NewJobWhat" component={WhatScreen} />
      <RootStack.Screen name="NewJobWhen" component={WhenScreen} />
      <RootStack.Screen name="Quote" component={QuoteScreen} />
      <RootStack.Screen name="SavedAddresses" component={SavedAddressesScreen} />
      <RootStack.Screen name="SavedAddress" component={SavedAddressScreen} />

      {/* Jobs */}
      <RootStack.Screen name="ActiveJob" component={ActiveJobScreen} />
      <RootStack.Screen name="Job" component={JobScreen} getId={({ params }) => params.jobId} />

      {/* Money */}
      <RootStack.Screen name="History" component={HistoryScreen} />
      <RootStack.Screen name="Receipt" component={ReceiptScreen} />
      <RootStack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
      <RootStack.Screen name="AddCard" component={AddCardScreen} />
      <RootStack.Screen name="Earnings" component={EarningsScreen} />
      <RootStack.Screen name="Payout" component={PayoutScreen} />
      <RootStack.Screen name="BankDetails" component={BankDetailsScreen} />

      {/* Account and support */}
      <RootStack.Screen name="JobChat" component={JobChatScreen} getId={({ params }) => params.jobId} />
      <RootStack.Screen name="ApplyToDrive" component={ApplyToDriveScreen} />
      <RootStack.Screen name="RenewInsurance" component={RenewInsuranceScreen} />
      <RootStack.Screen name="Profile" component={ProfileScreen} />
      <RootStack.Screen name="EditName" component={EditNameScreen} />
      <RootStack.Screen name="LinkIdentifier" component={LinkIdentifierScreen} />
      <RootStack.Screen name="ConfirmIdentifier" component={ConfirmIdentifierScreen} />
      <RootStack.Screen name="Terms" component={TermsScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <RootStack.Screen name="Support" component={SupportScreen} />
      <RootStack.Screen name="SupportThread" component={SupportThreadScreen} getId={({ params }) => params.threadId} />
      <RootStack.Screen name="NewSupportThread" component={NewSupportThreadScreen} />
    </RootStack.Navigator>
  );
}
