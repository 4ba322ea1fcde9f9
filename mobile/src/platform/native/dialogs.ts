import { Alert, type AlertButton } from 'react-native';
import type { DialogRequest } from '../device-services';

export function showDialog<Value extends string>(
  request: DialogRequest<Value>,
): Promise<Value | null> {
  const { title, message, cancelLabel = 'Cancel', actions } = request;
  return new Promise((resolve) => {
    const cancelDialog = (): void => resolve(null);
    const actionButtons = actions.map(({ label, value, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    // Android ignores `style` and makes the last button the primary one.
    Alert.alert(
      title,
      message,
      [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...actionButtons],
      { cancelable: true, onDismiss: cancelDialog },
    );
  });
}
