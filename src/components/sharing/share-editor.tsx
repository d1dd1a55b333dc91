import type { ReactNode } from 'react';
import { Controller, useFormState, type UseFormReturn } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { useIsOnline } from '@/lib/accounts/use-connectivity';
import { buildProcessDetails, type ShareForm } from '@/lib/sharing/post-content';
import type { ShareablePiece } from '@/lib/sharing/shareable-piece';
import { useSharePiece } from '@/lib/sharing/use-sharing';

import { PhotoSelector } from './photo-selector';
import { SharePreview } from './share-preview';

interface ShareEditorProps {
  header: ReactNode;
  piece: ShareablePiece;
  form: UseFormReturn<ShareForm>;
  onQueued: () => void;
}

export function ShareEditor({
  header,
  piece,
  form: { control, handleSubmit },
  onQueued,
}: ShareEditorProps): ReactNode {
  const isOnline = useIsOnline();
  const sharePiece = useSharePiece(piece);
  const { errors } = useFormState({ control });

  const submitForm = handleSubmit((values) => sharePiece.mutate(values, { onSuccess: onQueued }));

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Post"
          disabled={!!errors.photoIds}
          isLoading={sharePiece.isPending || sharePiece.isSuccess}
          onPress={() => void submitForm()}
        />
      }
    >
      <ScreenScrollView>
        {!isOnline && (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            message="You’re offline. Post now, and it will be sent when you reconnect."
          />
        )}
        <Controller
          control={control}
          name="photoIds"
          render={({ field, fieldState }) => (
            <PhotoSelector
              photos={piece.photos}
              selectedIds={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="caption"
          label="Caption"
          placeholder="What did you try, and how did it turn out?"
          multiline
        />
        {buildProcessDetails(piece) && (
          <ListGroup>
            <Controller
              control={control}
              name="includesProcess"
              render={({ field }) => (
                <SwitchRow
                  title="Show how it was made"
                  subtitle="Clay, firing and layers"
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </ListGroup>
        )}
        <SharePreview piece={piece} control={control} />
      </ScreenScrollView>
    </Screen>
  );
}
