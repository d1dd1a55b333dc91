import type { ReactNode } from 'react';

import { Button } from './button';
import { IconButton } from './icon-button';
import { Screen, ScreenScrollView } from './screen';
import { ScreenHeader } from './screen-header';

interface EditorScreenProps {
  title: string;
  /** Omit it for a record that is not saved yet. */
  deleteAction?: { label: string; onPress: () => void };
  isSaveDisabled: boolean;
  onSave: () => void;
  /** The fields. */
  children: ReactNode;
}

/** The frame of a form for one record: Delete in the header and Save in the footer. */
export function EditorScreen({
  title,
  deleteAction,
  isSaveDisabled,
  onSave,
  children,
}: EditorScreenProps): ReactNode {
  const deleteButton = deleteAction && <IconButton icon="trash-outline" {...deleteAction} />;
  return (
    <Screen
      header={<ScreenHeader title={title} actions={deleteButton} />}
      footer={<Button label="Save" disabled={isSaveDisabled} onPress={onSave} />}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
