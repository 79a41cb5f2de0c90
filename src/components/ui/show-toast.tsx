import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import { ToastCard, type ToastCardProps } from './ToastCard';

interface ToastOptions extends ToastCardProps {
  durationMs?: number;
}

const DEFAULT_DURATION_MS = 4000;

export function showToast({
  message,
  tone,
  action,
  durationMs = DEFAULT_DURATION_MS,
}: ToastOptions): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(
    <ToastCard message={message} tone={tone} action={dismissingAction} />,
    { duration: durationMs },
  );
  AccessibilityInfo.announceForAccessibility(message);
}
