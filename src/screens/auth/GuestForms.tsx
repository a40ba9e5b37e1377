import { type ReactElement, useState } from 'react';
import { PasswordReset } from './PasswordReset';
import { SignInForm } from './SignInForm';
import { SignUpForm, type SignUpFormProps } from './SignUpForm';

type FormName = 'signUp' | 'signIn' | 'passwordReset';

export type GuestFormsProps = Pick<SignUpFormProps, 'reason' | 'onCodeSent'> & {
  initialForm: FormName;
};

/** Switches between the forms that start a session, and carries the typed address along. */
export function GuestForms({
  initialForm,
  reason,
  onCodeSent,
}: GuestFormsProps): ReactElement {
  const [form, setForm] = useState({ name: initialForm, email: '' });
  const openSignIn = (email: string): void =>
    setForm({ name: 'signIn', email });

  switch (form.name) {
    case 'signUp':
      return (
        <SignUpForm
          reason={reason}
          initialEmail={form.email}
          onCodeSent={onCodeSent}
          onOpenSignIn={openSignIn}
        />
      );
    case 'signIn':
      return (
        <SignInForm
          initialEmail={form.email}
          onOpenSignUp={email => setForm({ name: 'signUp', email })}
          onOpenPasswordReset={email =>
            setForm({ name: 'passwordReset', email })
          }
        />
      );
    case 'passwordReset':
      return (
        <PasswordReset
          initialEmail={form.email}
          onBack={() => openSignIn(form.email)}
        />
      );
  }
}
