import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { goBack } from '@/services/navigation';

export function RestoredDraftNotice({
  onDiscard,
}: {
  onDiscard: () => Promise<void>;
}): ReactElement {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardAction = useAction({ run: onDiscard, onSuccess: goBack });
  return (
    <>
      <Notice
        icon="history"
        message={t('submissions.draftRestored')}
        button={{ label: t('submissions.discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('submissions.discardTitle')}
        message={t('submissions.discardMessage')}
        confirmLabel={t('submissions.confirmDiscard')}
        // The draft is on the phone, so discarding it needs no network.
        action={{ ...discardAction, isOffline: false }}
      />
    </>
  );
}
