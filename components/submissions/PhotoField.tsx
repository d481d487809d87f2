import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/FieldFrame';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { TileGrid } from '@/components/ui/TileGrid';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { pickPhoto, type PhotoFailure, type PhotoSource } from '@/services/photo-picker';
import type { SubmissionValues } from '@/types/submissions';
import { PhotoView } from './PhotoView';

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

export function PhotoField(): ReactElement {
  const { t } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const { field } = useController<SubmissionValues>({ name: 'photoBase64' });
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PhotoFailure>();

  async function addPhoto(source: PhotoSource): Promise<void> {
    setPendingSource(source);
    const result = await pickPhoto(source);
    setPendingSource(null);
    setFailure(result.failure);
    field.onChange(result.photoBase64 ?? null);
  }

  if (field.value) {
    return (
      <FieldGroup label={t('photos.label')}>
        <PhotoView photoBase64={field.value} />
        <Button
          variant="link"
          icon="delete-outline"
          label={t('photos.remove')}
          onPress={() => field.onChange(null)}
        />
      </FieldGroup>
    );
  }

  const isDenied = failure === 'camera_denied';
  return (
    <>
      <FieldGroup
        label={t('photos.label')}
        error={failure && !isDenied ? t(`photos.${failure}`) : undefined}
      >
        <TileGrid columnCount={isNarrow ? 1 : 2}>
          {PHOTO_SOURCES.map((source) => (
            <Button
              key={source}
              variant="secondary"
              icon={`photo-${source}`}
              label={t(`photos.${source}`)}
              isPending={pendingSource === source}
              isDisabled={pendingSource !== null}
              onPress={() => addPhoto(source)}
            />
          ))}
        </TileGrid>
      </FieldGroup>
      {isDenied && <PermissionNotice message={t('photos.camera_denied')} />}
    </>
  );
}
