import type { ReactElement } from 'react';
import { ContactChangeFlow } from '@/components/account/ContactChangeFlow';

export default function EmailScreen(): ReactElement {
  return <ContactChangeFlow type="email" />;
}
