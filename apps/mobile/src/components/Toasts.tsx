import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { radius, size, spacing, themedStyles, typography } from '@/shared/theme';
import { Icon } from './Icon';

const ICONS = {
  success: <Icon icon={CircleCheck} color="card" />,
  info: <Icon icon={Info} color="card" />,
  warning: <Icon icon={TriangleAlert} color="card" />,
  error: <Icon icon={CircleAlert} color="card" />,
};

// Reanimated cannot run sonner-native's own animations in a browser.
const FADE = { enter: FadeIn, exit: FadeOut };

/** Shows what is passed to `notify`. */
export function Toasts(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      // Above a footer, so that it never covers the main action.
      offset={bottom + size.button + spacing.xl}
      visibleToasts={1}
      icons={ICONS}
      animation={FADE}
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
  toast: { borderRadius: radius.control, backgroundColor: colors.text },
  title: { ...typography.small, fontWeight: 'normal', color: colors.card },
  description: { ...typography.small, color: colors.border },
}));
