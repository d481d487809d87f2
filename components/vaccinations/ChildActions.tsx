import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useEditChildForm } from '@/hooks/vaccinations/use-child-forms';
import { useRemoveChild } from '@/hooks/vaccinations/use-remove-child';
import type { Schema } from '@/types/api';
import { ChildFields } from './ChildFields';

type Child = Schema<'Child'>;

/** Mounts when its sheet opens, so it always starts from the stored details. */
function EditChildForm({ child, onSaved }: { child: Child; onSaved: () => void }): ReactElement {
  const { t } = useLocale();
  const { control, saveAction } = useEditChildForm(child, onSaved);
  return (
    <>
      <ChildFields control={control} />
      <Typography variant="caption" color="textMuted">
        {t('vaccinations.editHint')}
      </Typography>
      <ActionButton label={t('common.save')} action={saveAction} />
    </>
  );
}

export function ChildActions({ child }: { child: Child }): ReactElement {
  const { t } = useLocale();
  const [openSheet, setOpenSheet] = useState<'edit' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const removeAction = useRemoveChild(child.id);

  return (
    <>
      <IconButton
        icon="edit"
        color="link"
        label={t('vaccinations.edit')}
        onPress={() => setOpenSheet('edit')}
      />
      <IconButton
        icon="delete-outline"
        color="danger"
        label={t('vaccinations.remove', { name: child.name })}
        onPress={() => setOpenSheet('remove')}
      />
      <Sheet title={t('vaccinations.edit')} isOpen={openSheet === 'edit'} onClose={closeSheet}>
        <EditChildForm child={child} onSaved={closeSheet} />
      </Sheet>
      <ConfirmationSheet
        isOpen={openSheet === 'remove'}
        onClose={closeSheet}
        title={t('vaccinations.removeTitle')}
        message={t('vaccinations.removeMessage', { name: child.name })}
        confirmLabel={t('vaccinations.confirmRemove')}
        action={removeAction}
      />
    </>
  );
}
