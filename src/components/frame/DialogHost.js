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
    <ScrollView style={styles.dialog} contentContainerStyle={styles.content} testID="dialog">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText style={styles.message}>{message}</AppText>
      {actions.map((action) => (
        <Button key={action.label} {...action} onPress={() => handleAction(action)} />
      ))}
      <Button
        variant="quiet"
        label={actions.length > 0 ? t.cancel : t.close}
        onPress={onClose}
        testID="cancel"
      />
    </ScrollView>
  );
};

/** One modal serves both the dialog and the wait that may follow it, since iOS cannot show two in quick succession. */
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
        <Scrim onPress={closeDialog} />
        {dialog ? <Dialog {...dialog} onClose={closeDialog} /> : <Waiting />}
      </View>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  layer: { paddingHorizontal: SPACE.gutter, paddingVertical: SIZE.header },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACE.gutter, paddingBottom: SPACE.sm, gap: SPACE.sm },
  message: { marginBottom: SPACE.md },
}));

export default DialogHost;
