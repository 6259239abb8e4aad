import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MainDrawerParamList = {
  Home: undefined;
  DriverHome: undefined;
};

type StopKind = 'pickup' | 'dropoff';

/** Params are ids and plain values, never objects, so that any route can be restored or linked to. */
export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { identifier: string; resendDelayS: number };
  EnterName: undefined;

  Main: NavigatorScreenParams<MainDrawerParamList> | undefined;

  NewJobWhere: undefined;
  PinDrop: { stop: StopKind };
  StopDetails: { stop: StopKind };
  SaveStop: { stop: StopKind };
  NewJobWhat: undefined;
  NewJobWhen: undefined;
  Quote: undefined;
  SavedAddresses: undefined;
  SavedAddress: { addressId: string } | undefined;

  Job: { jobId: string };
  JobChat: { jobId: string };
  ActiveJob: { jobId: string };

  History: undefined;
  Receipt: { jobId: string };
  PaymentMethods: undefined;
  AddCard: undefined;
  Earnings: undefined;
  Payout: { payoutId: string };
  BankDetails: undefined;

  ApplyToDrive: undefined;
  RenewInsurance: undefined;
  Support: undefined;
  SupportThread: { threadId: string };
  NewSupportThread: { jobId?: string; topic?: string } | undefined;
  Profile: undefined;
  EditName: undefined;
  LinkIdentifier: { channel: 'phone' | 'email' };
  ConfirmIdentifier: { identifier: string; resendDelayS: number };
  Terms: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
