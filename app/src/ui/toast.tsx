import { useIsFocused } from 'expo-router';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
} from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from './announce';
import { useBreakpoint } from './breakpoints';
import { AboveKeyboard } from './keyboard';
import { useSize } from './size';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, shadows, space, widths } from './tokens';

type ShowToast = (message: string, tone?: 'danger') => void;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Says briefly that something was done. An error that needs an answer belongs in a Notice. */
export const useToast = (): ShowToast => use(ToastContext);

const readingTime = (message: string) => 3000 + message.length * 50;

/** Many toasts end with a name, and one such as “Awa D.” brings its own full stop. */
const withOneStop = (message: string) => message.replace(/(\p{L})\.\.(?!\.)/gu, '$1.');

const CLEAR_OF_BARS = 88;

interface Shown {
  toast: { message: string; tone?: 'danger' } | undefined;
  /** The open modals, from the lowest to the one on top. */
  layers: string[];
  /** Returns the way to remove it. */
  addLayer: (id: string) => () => void;
}

const ShownContext = createContext<Shown>({
  toast: undefined,
  layers: [],
  addLayer: () => () => undefined,
});

type Heights = Record<string, number>;

const HeightsContext = createContext<Dispatch<SetStateAction<Heights>>>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Shown['toast']>();
  const [layers, setLayers] = useState<string[]>([]);
  const [heights, setHeights] = useState<Heights>({});
  const show = useCallback<ShowToast>(
    (message, tone) => setToast({ message: withOneStop(message), tone }),
    [],
  );
  const addLayer = useCallback((id: string) => {
    setLayers((others) => [...others, id]);
    // News of the last action would cover the buttons of the next. A failure still has to be read.
    setToast((last) => (last?.tone ? last : undefined));
    return () => setLayers((all) => all.filter((other) => other !== id));
  }, []);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), readingTime(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <ShownContext value={{ toast, layers, addLayer }}>
        <HeightsContext value={setHeights}>{children}</HeightsContext>
        <Layer
          toast={layers.length === 0 ? toast : undefined}
          lift={Math.max(0, ...Object.values(heights))}
        />
      </ShownContext>
    </ToastContext>
  );
}

/** Nothing outside a modal can be drawn over it, so the topmost one shows the toasts itself. */
export function ToastLayer(): ReactNode {
  const id = useId();
  const { toast, layers, addLayer } = use(ShownContext);
  useEffect(() => addLayer(id), [id, addLayer]);
  return <Layer toast={layers.at(-1) === id ? toast : undefined} />;
}

/** Holds controls that sit at the bottom of a tab, where toasts appear. They then appear above it. */
export function UnderToasts(props: ViewProps): ReactNode {
  const id = useId();
  const setHeights = use(HeightsContext);
  const [{ height }, onLayout] = useSize({ width: 0, height: 0 });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    setHeights((others) => ({ ...others, [id]: height }));
    return () => setHeights(({ [id]: _own, ...others }) => others);
  }, [id, height, isFocused, setHeights]);
  return <View {...props} onLayout={onLayout} />;
}

function Layer({ toast, lift = 0 }: Pick<Shown, 'toast'> & { lift?: number }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // Beside a side bar, there is no tab bar under those controls.
  const clearance = useBreakpoint().medium && lift > 0 ? space.md : CLEAR_OF_BARS;
  // A centred box grows to its longest word, past the edges of what holds it.
  const maxWidth = Math.min(widths.form, useWindowDimensions().width - 2 * space.lg);
  return (
    <View role="status" style={[styles.layer, { bottom: bottom + clearance + lift }]}>
      {toast && (
        <AboveKeyboard>
          <View style={[styles.toast, toast.tone && styles.danger, { maxWidth }]}>
            <Text variant="small" strong color="canvas">
              {toast.message}
            </Text>
          </View>
        </AboveKeyboard>
      )}
    </View>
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
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    boxShadow: shadows.high,
  },
  danger: { backgroundColor: colors.danger },
}));
