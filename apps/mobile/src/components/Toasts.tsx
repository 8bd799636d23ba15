import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';
import { radius, size, stroke, themedStyles, typography } from '@/shared/theme';
import { Icon } from './Icon';

const ICONS = {
  success: <Icon icon={CircleCheck} color="accentText" />,
  info: <Icon icon={Info} color="accentText" />,
  warning: <Icon icon={TriangleAlert} color="warningText" />,
  error: <Icon icon={CircleAlert} color="dangerText" />,
};

/** Shows what is passed to `notify`. */
export function Toasts(): ReactElement {
  const styles = useStyles();
  return (
    <Toaster
      position="bottom-center"
      theme="system"
      visibleToasts={1}
      icons={ICONS}
      positionerStyle={styles.place}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  place: { maxWidth: size.form, alignSelf: 'center' },
  toast: {
    borderRadius: radius.control,
    borderWidth: stroke.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { ...typography.small, fontWeight: 'normal', color: colors.text },
  description: { ...typography.small, color: colors.secondary },
}));
