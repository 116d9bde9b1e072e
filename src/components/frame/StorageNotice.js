import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

const StorageNotice = () => {
  const styles = useStyles();
  const { notices, data } = useApp();
  const t = useStrings(commonStrings);
  const trouble = useStore(notices, (state) => ['cannotRead', 'cannotSave'].find((name) => state[name]));
  if (!trouble) return null;

  return (
    <View role="alert" style={styles.notice} testID="storage-notice">
      <View style={[layout.column, layout.row, styles.row]}>
        <Icon name="warning" color="danger" />
        <AppText variant="barCaption" style={layout.fill}>
          {t[trouble]}
        </AppText>
        <IconButton icon="retry" label={t.tryAgain} color="text" onPress={data.saveNow} />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  notice: { backgroundColor: colors.dangerTint },
  row: { paddingLeft: SPACE.gutter, padding: SPACE.sm },
}));

export default memo(StorageNotice);
