import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { SignInFlow } from '@/components/auth/SignInFlow';
import { useIsSignedIn } from '@/hooks/auth/use-is-signed-in';
import { goBack } from '@/services/navigation';

export default function SignInScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        goBack();
      }
    }, [isSignedIn]),
  );

  return <SignInFlow />;
}
