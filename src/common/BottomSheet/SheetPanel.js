import {ScrollView, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'common/IconButton/IconButton';
import {Caption, OverlayTitle} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'hooks/useTranslation';
import {spacing} from 'theme/metrics';
import {useStyles} from './styles';
import {useSheetMotion} from './useSheetMotion';

export function SheetPanel({
  title,
  subtitle,
  label = title,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {dragGesture, motionStyle} = useSheetMotion(onClose);
  useAnnouncement(label);

  const insetStyle = {
    marginTop: top + spacing.md,
    paddingBottom: Math.max(bottom, spacing.lg),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        style={[styles.sheet, insetStyle, motionStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {Boolean(title) && (
              <OverlayTitle numberOfLines={2}>{title}</OverlayTitle>
            )}
            {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.content]}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        <IconButton
          icon="x"
          color="textMuted"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.close, !title && styles.closeWithoutTitle]}
        />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
