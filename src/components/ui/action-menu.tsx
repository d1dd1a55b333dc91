import type { ReactNode } from 'react';
import { create } from 'zustand';

import { Icon, type IconName } from './icon';
import { ListRow } from './list';
import { Sheet } from './sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** If set, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuRequest {
  title: string;
  /** A falsy entry is skipped, so that an action can be conditional. */
  actions: (MenuAction | false | null | undefined)[];
}

const useMenuStore = create<{ request: ActionMenuRequest | null }>(() => ({ request: null }));

export function showActionMenu(request: ActionMenuRequest): void {
  useMenuStore.setState({ request });
}

export function closeActionMenu(): void {
  useMenuStore.setState({ request: null });
}

export function ActionMenuHost(): ReactNode {
  const { request } = useMenuStore();
  if (!request) return null;
  return (
    <Sheet title={request.title} onClose={closeActionMenu}>
      {request.actions.map((action, index) => action && <ActionRow key={index} {...action} />)}
    </Sheet>
  );
}

function ActionRow({
  label,
  description,
  isSelected,
  onPress,
  ...rowProps
}: MenuAction): ReactNode {
  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      trailing={isSelected ? <Icon name="checkmark" color="primary" /> : null}
      onPress={() => {
        closeActionMenu();
        onPress();
      }}
      {...rowProps}
    />
  );
}
