import Trash from 'lucide-react-native/icons/trash';
import { SheetActions } from './SheetActions';
import { SheetContent } from './SheetContent';

/** Sheet content that asks before a destructive action. `children` previews what is lost. */
export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children
}) {
  return (
    <SheetContent icon={Trash} iconColor="danger" title={title} message={message}>
      {children}
      <SheetActions
        variant="danger"
        label={confirmLabel}
        cancelLabel={cancelLabel}
        onPress={onConfirm}
        onCancel={onCancel}
      />
    </SheetContent>
  );
}
