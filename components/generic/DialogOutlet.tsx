import {useFeedbackState} from '../../state/stores';
import {Button} from './Button';
import {Sheet} from './Sheet';

/** Renders the dialog that `showDialog` opened. */
export function DialogOutlet() {
  const dialog = useFeedbackState(state => state.dialog);
  if (!dialog) {
    return null;
  }
  return (
    <Sheet
      key={dialog.title}
      title={dialog.title}
      message={dialog.message}
      onDismiss={() => dialog.close(null)}>
      {dialog.buttons.map(({label, variant}, index) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          onPress={() => dialog.close(index)}
        />
      ))}
    </Sheet>
  );
}
