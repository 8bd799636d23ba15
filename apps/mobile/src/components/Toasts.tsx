import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';
import { radius, size, stroke, themedStyles, typography } from '@/shared/theme';

/** Shows what is passed to sonner-native's `toast`. */
export function Toasts(): ReactElement {
  const styles = useStyles();
  return (
    <Toaster
      position="bottom-center"
      theme="system"
      visibleToasts={1}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    maxWidth: size.form,
    borderRadius: radius.control,
    borderWidth: stroke.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { ...typography.small, fontWeight: 'normal', color: colors.text },
  description: { ...typography.small, color: colors.secondary },
}));
