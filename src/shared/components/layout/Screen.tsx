import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { TouchSurface } from '../../touch/TouchSurface';

interface ScreenProps {
  /** Covers the top inset itself. */
  header?: ReactNode;
  /** Covers the bottom inset itself. */
  footer?: ReactNode;
  /** The open dialog, which hides the rest of the screen from screen readers. */
  dialog?: ReactNode;
  /** True if `children` cover the bottom inset themselves. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

/** The frame of every screen. It owns the safe areas, the keyboard and the dialog layer. */
export function Screen({
  header,
  footer,
  dialog,
  isEdgeToEdge,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // A storage notice above the screen moves it down in the window.
  const [topOffset, setTopOffset] = useState(0);
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: footer || isEdgeToEdge ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both systems need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 &&
        setTopOffset(frame.height - nativeEvent.layout.height)
      }
      style={styles.screen}
    >
      <View style={layout.fill}>
        <TouchSurface isCovered={!!dialog} style={[layout.fill, safeArea]}>
          {header}
          <View style={layout.fill}>{children}</View>
          {footer}
        </TouchSurface>
        {dialog}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollContent(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.content}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
