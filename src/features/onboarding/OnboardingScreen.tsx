import { useState, type ReactElement } from 'react';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

import { ContextsStep } from './ContextsStep';
import { IntroStep } from './IntroStep';
import { PermissionStep } from './PermissionStep';

export function OnboardingScreen(): ReactElement {
  const updateSettings = useUpdateSettings();
  const [step, setStep] = useState<'intro' | 'permission' | 'contexts'>('intro');

  useAndroidBackButton(
    step === 'intro' ? null : () => setStep(step === 'contexts' ? 'permission' : 'intro'),
  );

  switch (step) {
    case 'intro':
      return <IntroStep onDone={() => setStep('permission')} />;
    case 'permission':
      return <PermissionStep onDone={() => setStep('contexts')} />;
    case 'contexts':
      // The root stack then replaces this screen with the tabs, which open the paywall.
      return <ContextsStep onDone={() => updateSettings({ onboardingDone: true })} />;
  }
}
