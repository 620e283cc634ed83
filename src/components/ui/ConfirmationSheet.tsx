import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationAction {
  label: string;
  /** The default is `danger`. */
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress: () => void;
}

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** An action does not close the sheet, so that its owner can show a second question in it. */
  actions: readonly ConfirmationAction[];
  /** Called for Cancel and for every other way of dismissing the sheet. */
  onCancel: () => void;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  actions,
  onCancel,
}: ConfirmationSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={message}
      subtitleVariant="body"
      onClose={onCancel}
    >
      {actions.map(({ variant = 'danger', ...action }) => (
        <Button key={action.label} variant={variant} {...action} />
      ))}
      <Button label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}
