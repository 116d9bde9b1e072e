import { Modal, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Scrim from '../common/Scrim';
import Waiting from '../common/Waiting';

const Dialog = ({ title, message, actions, onClose }) => {
  const styles = useStyles();
  const t = useStrings(commonStrings);

  const handleAction = ({ onPress }) => {
    onClose();
    onPress();
  };

  return (
    <View style={styles.dialog} testID="dialog">
      <ScrollView contentContainerStyle={styles.words}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText>{message}</AppText>
      </ScrollView>
      {actions.map((action) => (
        <Button isInBar key={action.label} {...action} onPress={() => handleAction(action)} />
      ))}
      <Button
        isInBar
        variant="quiet"
        label={actions.length > 0 ? t.cancel : t.close}
        onPress={onClose}
        testID="cancel"
      />
    </View>
  );
};

/**
 * One modal serves both the dialog and the wait that may follow it, since iOS cannot show two in quick
 * succession.
 */
const DialogHost = () => {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const { dialog, isBusy, closeDialog } = useStore(useApp().notices);
  if (!dialog && !isBusy) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      onRequestClose={closeDialog}
      aria-label={dialog?.title ?? t.loading}
    >
      <View style={[layout.fill, layout.centre, styles.layer]}>
        {dialog ? <Dialog {...dialog} onClose={closeDialog} /> : <Waiting />}
        <Scrim color="scrim" onPress={closeDialog} />
      </View>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  layer: { zIndex: 0, paddingHorizontal: SPACE.gutter, paddingVertical: SIZE.header },
  dialog: {
    flexShrink: 1,
    gap: SPACE.sm,
    padding: SPACE.gutter,
    paddingBottom: SPACE.sm,
    width: '100%',
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  words: { gap: SPACE.sm, paddingBottom: SPACE.md },
}));

export default DialogHost;
