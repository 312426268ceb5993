import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from './announce';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, shadows, space, widths } from './tokens';

type ShowToast = (message: string, tone?: 'danger') => void;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Says briefly that something was done. An error that needs an answer belongs in a Notice. */
export const useToast = (): ShowToast => use(ToastContext);

const readingTime = (message: string) => 3000 + message.length * 50;

const CLEAR_OF_BARS = 88;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone?: 'danger' }>();
  const show = useCallback<ShowToast>((message, tone) => setToast({ message, tone }), []);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), readingTime(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.layer, { bottom: bottom + CLEAR_OF_BARS }]}>
        {toast && (
          <View style={[styles.toast, toast.tone && styles.danger]}>
            <Text variant="small" strong color="canvas">
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: widths.form,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    boxShadow: shadows.high,
  },
  danger: { backgroundColor: colors.danger },
}));
