import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { BUTTON_HEIGHT, RADII, SCREEN_MARGIN, SHADOWS, SPACING } from '../../constants/theme';
import { useBottomMargin } from '../../hooks/useBottomMargin';
import { createThemedStyles, useThemeColors } from '../../hooks/useTheme';

const MIN_WIDTH_FOR_CAMERA_ICON = 360;

function SideAction({ icon: Icon, label, onPress }) {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <Touchable label={label} onPress={onPress} style={styles.sideAction}>
      <Icon size={22} color={colors.text} />
      <AppText variant="captionStrong" isCompact style={styles.sideLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ActionBar({ onOpenCamera, onImportPhoto, onCreatePalette }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomMargin();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_CAMERA_ICON;
  return (
    <View style={[styles.bar, { bottom }]}>
      <SideAction icon={ImageIcon} label={t('library.importPhoto')} onPress={onImportPhoto} />
      <Button
        icon={!isNarrow && Camera}
        label={t('library.camera')}
        onPress={onOpenCamera}
        style={!isNarrow && styles.wideCamera}
      />
      <SideAction icon={Plus} label={t('library.newPalette')} onPress={onCreatePalette} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating
  },
  wideCamera: { minWidth: '39%' },
  sideAction: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2
  },
  sideLabel: { fontSize: 12, textAlign: 'center' }
}));
