import { useState, type ReactElement } from 'react';
import { ContactCodeFlow } from '@/components/auth/ContactCodeFlow';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { useContactChange } from '@/hooks/account/use-contact-change';
import { useUser } from '@/hooks/home/use-home';
import { useLocale } from '@/hooks/use-locale';
import { extractDigits } from '@/utils/characters';
import { formatContact } from '@/utils/contact';
import { ContactSavedScreen } from './ContactSavedScreen';

// The server validates the value, and takes one that contains "@" as an email address.
// `matchesType` only keeps a screen from changing the other contact.
const CONTACT_TYPES = {
  email: {
    icon: 'mail',
    matchesType: (identifier: string) => identifier.includes('@'),
    fieldProps: {
      keyboardType: 'email-address',
      autoComplete: 'email',
      textContentType: 'emailAddress',
    },
  },
  mobile: {
    icon: 'smartphone',
    matchesType: (identifier: string) =>
      !identifier.includes('@') && extractDigits(identifier) !== '',
    fieldProps: {
      keyboardType: 'phone-pad',
      autoComplete: 'tel',
      textContentType: 'telephoneNumber',
    },
  },
} as const;

export function ContactChangeFlow({ type }: { type: keyof typeof CONTACT_TYPES }): ReactElement {
  const { t } = useLocale();
  const { requestCode, verifyCode } = useContactChange();
  const currentValue = useUser()?.[type];
  const [savedValue, setSavedValue] = useState<string | null>(null);
  const { icon, matchesType, fieldProps } = CONTACT_TYPES[type];

  if (savedValue !== null) {
    return <ContactSavedScreen type={type} value={savedValue} />;
  }
  const message = currentValue
    ? t('account.contact.changeIntroduction', { currentValue: formatContact(currentValue) })
    : t('account.contact.addIntroduction');
  return (
    <ContactCodeFlow
      title={t(`account.${type}.label`)}
      introduction={<IntroductionCard icon={icon} message={message} />}
      fieldProps={{ ...fieldProps, label: t(`account.${type}.newValue`) }}
      validateIdentifier={(identifier) => matchesType(identifier) || t(`errors.${type}_invalid`)}
      requestCode={requestCode}
      verifyCode={verifyCode}
      onVerified={(user) => setSavedValue(user[type])}
    />
  );
}
