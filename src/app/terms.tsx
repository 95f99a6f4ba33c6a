import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/legal/LegalScreen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen documentName="terms" />;
}
