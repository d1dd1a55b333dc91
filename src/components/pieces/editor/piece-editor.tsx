import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { FolderField } from '@/components/folders/folder-field';
import { ClayBodyField } from '@/components/library/clay-body-field';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useFormSubmission } from '@/components/ui/use-form-submission';
import type { PieceFields } from '@/lib/pieces/create-pieces';
import {
  buildPieceEditorValues,
  parseQuantity,
  pieceEditorSchema,
  type PieceEditorOutput,
} from '@/lib/pieces/piece-editor-schema';

import { NewPiecePreview } from './new-piece-preview';
import { PotFormField } from './pot-form-field';
import { QuantityField } from './quantity-field';

interface PieceEditorProps<Result> {
  mode: 'create' | 'edit';
  initialFields: Partial<PieceFields>;
  savePiece: (output: PieceEditorOutput) => Promise<Result>;
  /** Navigates away from the editor. */
  onSaved: (result: Result) => void;
}

export function PieceEditor<Result>({
  mode,
  initialFields,
  savePiece,
  onSaved,
}: PieceEditorProps<Result>): ReactNode {
  const form = useForm({
    resolver: zodResolver(pieceEditorSchema),
    defaultValues: buildPieceEditorValues(initialFields),
    mode: 'onChange',
  });
  const { control, formState } = form;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const quantity = parseQuantity(useWatch({ control, name: 'quantity' })) ?? 1;

  const { submitForm, isSubmitDisabled } = useFormSubmission(form, async (output) => {
    const result = await savePiece(output);
    disableDiscardGuard();
    onSaved(result);
  });

  return (
    <Screen
      header={<ScreenHeader title={mode === 'create' ? 'New Piece' : 'Edit Piece'} />}
      footer={
        <Button
          label={quantity > 1 ? `Save ${quantity} pieces` : 'Save'}
          disabled={isSubmitDisabled}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView>
        {mode === 'create' && <NewPiecePreview control={control} quantity={quantity} />}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Such as Market mug"
          enterKeyHint="done"
        />
        <PotFormField control={control} />
        <Controller
          control={control}
          name="clayBody"
          render={({ field }) => <ClayBodyField value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="folderId"
          render={({ field }) => <FolderField folderId={field.value} onChange={field.onChange} />}
        />
        {mode === 'create' && <QuantityField control={control} />}
      </ScreenScrollView>
    </Screen>
  );
}
