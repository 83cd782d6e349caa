import type { ReactElement } from 'react';

import { Page } from '@/ui';

import { BiometricOffer } from '../session/biometric-switch';
import { useHousehold } from '../session/session-context';

export function HomePage(): ReactElement {
  return (
    <Page title={`Hello, ${useHousehold().self.firstName}`} root>
      <BiometricOffer />
    </Page>
  );
}
