import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IconButton } from '../../shared/components/buttons/IconButton';
import { Notice } from '../../shared/components/feedback/Notice';
import { useLocalizer } from '../../shared/i18n/LanguageContext';
import { createThemedStyles } from '../../shared/theme/ThemeContext';
import { spacing } from '../../shared/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { unreadableRowsDismissed } from '../../store/slices/storageStatusSlice';
import { saveState } from '../../store/thunks/dataThunks';

/** Shows storage problems above every screen, where they cover no control. */
export function StorageNoticeLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { hasWriteFailed, unreadableRowCount } = useAppSelector(
    state => state.storageStatus,
  );
  const hasNotice = hasWriteFailed || unreadableRowCount > 0;
  const contentInsets = useMemo(
    () => (hasNotice ? { ...insets, top: 0 } : insets),
    [hasNotice, insets],
  );

  return (
    <View style={styles.root}>
      {hasNotice && (
        <View style={[styles.noticeArea, { marginTop: insets.top }]}>
          {hasWriteFailed ? (
            <Notice
              tone="danger"
              title={t('app.saveFailed.title')}
              message={t('app.saveFailed.message')}
              action={
                <IconButton
                  isPlain
                  icon="refresh-cw"
                  label={t('common.retry')}
                  onPress={() => dispatch(saveState())}
                />
              }
            />
          ) : (
            <Notice
              tone="warning"
              message={t('app.unreadableRows', { count: unreadableRowCount })}
              action={
                <IconButton
                  isPlain
                  icon="x"
                  label={t('common.close')}
                  onPress={() => dispatch(unreadableRowsDismissed())}
                />
              }
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
  noticeArea: { padding: spacing.sm },
}));
