import type { ReactElement } from 'react';
import { ContactChangeFlow } from '@/components/account/ContactChangeFlow';

export default function MobileScreen(): ReactElement {
  return <ContactChangeFlow type="mobile" />;
}
