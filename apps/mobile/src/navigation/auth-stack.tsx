import { EnterNameScreen } from '@/features/auth/screens/enter-name-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { VerifyCodeScreen } from '@/features/auth/screens/verify-code-screen';
import { useSessionStore } from '@/session/session-store';

import { RootStack, stackScreenOptions } from './stack';

export function AuthStack() {
  const isSignedIn = useSessionStore((state) => state.status === 'signed_in');

  return (
    <RootStack.Navigator screenOptions={stackScreenOptions}>
      {isSignedIn ? (
        <RootStack.Screen name="EnterName" component={EnterNameScreen} />
      ) : (
        <>
          <RootStack.Screen name="SignIn" component={SignInScreen} />
          <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
    </RootStack.Navigator>
  );
}
