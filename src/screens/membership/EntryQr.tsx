import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useLayoutWidth} from '../../components/useLayoutWidth';
import {colors, radii, shadows} from '../../theme';

const MAX_SIDE = 400;
/** The rest of the card is the quiet zone: at least 4 modules around a code of 37. */
const CODE_WIDTH_FRACTION = 0.8;

interface Props {
  /** Without a code, a greyed placeholder is drawn. */
  code?: string;
  maxSide?: number;
}

const EntryQr = ({code, maxSide = MAX_SIDE}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {width, onLayout} = useLayoutWidth();
  const label = t(
    code ? 'membership.entry.codeLabel' : 'membership.entry.inactiveCodeLabel',
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      // Yoga applies aspectRatio before maxWidth, so the height needs its own limit.
      style={[styles.card, {maxWidth: maxSide, maxHeight: maxSide}]}>
      <QRCode
        value={code ?? label}
        size={Math.floor(width * CODE_WIDTH_FRACTION)}
        color={code ? colors.text : colors.divider}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});

export default memo(EntryQr);
