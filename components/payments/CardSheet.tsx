import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import type { Action } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { parseCardExpiry } from '@/utils/card';
import { extractDigits } from '@/utils/characters';
import { CardFields, type CardValues } from './CardFields';

interface CardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  totalFils: number;
  payAction: Action<Schema<'Card'>>;
}

/** The card exists only in this form's memory, until the Payment screen closes. */
export function CardSheet({ isOpen, onClose, totalFils, payAction }: CardSheetProps): ReactElement {
  const { t } = useLocale();
  const form = useForm<CardValues>({ defaultValues: { number: '', expiry: '', cvc: '' } });
  const submitCard = form.handleSubmit(({ number, expiry, cvc }) =>
    payAction.start({ number: extractDigits(number), cvc, ...parseCardExpiry(expiry) }),
  );

  return (
    <Sheet title={t('payments.card.title')} isOpen={isOpen} onClose={onClose}>
      <CardFields control={form.control} />
      <ActionButton
        icon="lock"
        label={t('payments.pay', { totalFils })}
        action={{ ...payAction, start: () => void submitCard() }}
      />
    </Sheet>
  );
}
