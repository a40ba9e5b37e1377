import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button } from '../ui/Button';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { AccountPlaceholder } from './AccountPlaceholder';

export type SignUpPromptProps = Pick<
  EmptyStateProps,
  'icon' | 'title' | 'message'
>;

/** Fills a screen while `useCurrentUser().isVerified` is false. */
export function SignUpPrompt(props: SignUpPromptProps): ReactElement {
  const navigation = useNavigation();
  const { user, isGuest } = useCurrentUser();

  if (!isGuest && !user) {
    return <AccountPlaceholder />;
  }
  return (
    <EmptyState {...props}>
      <Button
        label={isGuest ? 'Sign up' : 'Finish signing up'}
        onPress={() => navigation.navigate('Auth', { reason: props.message })}
      />
      {isGuest && (
        <Button
          label="I have an account"
          variant="plain"
          onPress={() => navigation.navigate('Auth', { initialForm: 'signIn' })}
        />
      )}
    </EmptyState>
  );
}
