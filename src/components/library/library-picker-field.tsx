import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import type { FieldProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/components/ui/theme';
import type { MaterialType } from '@/lib/domain/material-types';
import type { LibraryChoice } from '@/lib/library/choices';
import { describeChoice } from '@/lib/library/describe-choice';
import type { MaterialRole } from '@/lib/library/library-sql';
import { MAX_NAME_LENGTH } from '@/lib/library/limits';
import { getSuggestionLabel } from '@/lib/library/suggestions';
import { useChoice, useSuggestions } from '@/lib/library/use-choices';
import { useSaveTypedName } from '@/lib/materials/use-save-typed-name';
import { joinDetails } from '@/lib/text/format-text';

import { LibraryPickerSheet } from './library-picker-sheet';

interface LibraryPickerFieldProps extends Omit<FieldProps, 'hint'> {
  materialRole: MaterialRole;
  /** Takes precedence over `typedText`. */
  pickedId: string | null;
  typedText: string;
  /** The type that a typed name gets when it is saved to the library. */
  newMaterialType: MaterialType | null;
  onPick: (choice: LibraryChoice) => void;
  onType: (text: string) => void;
}

/** A name that is picked from the library or typed. Editing a picked name makes it typed text. */
export function LibraryPickerField({
  materialRole,
  pickedId,
  typedText,
  newMaterialType,
  onPick,
  onType,
  ...fieldProps
}: LibraryPickerFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Shown until the picked record loads, so that the input is never blank in between.
  const [lastPick, setLastPick] = useState<LibraryChoice | null>(null);
  const pickedChoice = useChoice(pickedId) ?? (lastPick?.id === pickedId ? lastPick : null);
  const typedName = pickedId === null ? typedText.trim() : '';
  const suggestions = useSuggestions(materialRole, typedName);
  const saveMutation = useSaveTypedName(pickChoice);

  function pickChoice(choice: LibraryChoice): void {
    setIsSheetOpen(false);
    setLastPick(choice);
    onPick(choice);
  }

  // While a name is typed, this chip moves to the end to leave room for the completions.
  const libraryChip = (
    <Chip
      icon="flask-outline"
      label="Library"
      aria-label="Choose from library"
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <View style={styles.container}>
      <TextField
        {...fieldProps}
        placeholder="Type a name, or pick one below"
        hint={pickedChoice && joinDetails(['In your library', describeChoice(pickedChoice)])}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={pickedChoice?.name ?? typedText}
        onChangeText={onType}
      />
      <ChipRow>
        {typedName === '' && libraryChip}
        {typedName !== '' && suggestions.isNewName && (
          <Chip
            icon="add"
            label="Save to library"
            disabled={saveMutation.isPending}
            onPress={() => saveMutation.mutate({ name: typedName, type: newMaterialType })}
          />
        )}
        {suggestions.items.map(({ name, choice }) => (
          <Chip
            key={choice?.id ?? name}
            role="radio"
            label={getSuggestionLabel({ name, choice }, suggestions.items)}
            isSelected={choice ? choice.id === pickedId : name === typedName}
            onPress={() => (choice ? pickChoice(choice) : onType(name))}
          />
        ))}
        {typedName !== '' && libraryChip}
      </ChipRow>
      {isSheetOpen && (
        <LibraryPickerSheet
          materialRole={materialRole}
          pickedId={pickedId}
          onPick={pickChoice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
