import { type ReactElement, useRef } from 'react';

import { type IconName, MenuCard, MenuRow, Sheet, SheetBody } from '@/components';

export interface SheetAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  caption: string;
  actions: SheetAction[];
  isVisible: boolean;
  onClose: () => void;
}

/** A menu that runs the chosen action once it has closed, when iOS can present a picker. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenActionRef = useRef<SheetAction>(null);

  function chooseAction(action: SheetAction): void {
    chosenActionRef.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onHidden={runChosenAction}>
      <SheetBody>
        <MenuCard>
          {actions.map((action) => (
            <MenuRow key={action.label} {...action} onPress={() => chooseAction(action)} />
          ))}
        </MenuCard>
      </SheetBody>
    </Sheet>
  );
}
