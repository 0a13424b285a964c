import { useState } from 'react';
import { QueryProvider } from '../../data/query-provider';
import { useCancelReminders } from '../reminders/use-cancel-reminders';
import { CodeStep } from './code-step';
import { EmailStep, type CodePurpose } from './email-step';
import { LoginStep } from './login-step';

type Step =
  | { name: 'login'; email: string }
  | { name: 'email' | 'code'; email: string; purpose: CodePurpose };

/** Rendered in place of the navigator while signed out, so its steps are state, not routes. */
export function SignInScreen() {
  useCancelReminders();
  return (
    <QueryProvider>
      <SignInSteps />
    </QueryProvider>
  );
}

function SignInSteps() {
  const [step, setStep] = useState<Step>({ name: 'login', email: '' });
  switch (step.name) {
    case 'login':
      return (
        <LoginStep
          defaultEmail={step.email}
          onNeedCode={(purpose, email) => setStep({ name: 'email', purpose, email })}
        />
      );
    case 'email':
      return (
        <EmailStep
          purpose={step.purpose}
          defaultEmail={step.email}
          onBack={(email) => setStep({ name: 'login', email })}
          onContinue={(email) => setStep({ ...step, name: 'code', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          purpose={step.purpose}
          email={step.email}
          onBack={() => setStep({ ...step, name: 'email' })}
        />
      );
  }
}
