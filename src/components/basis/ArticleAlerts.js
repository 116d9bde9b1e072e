import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { useDates } from '../../hooks/useDates';
import basisStrings from '../../locales/basis';
import layout from '../../styles/layout';
import { SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const Alert = ({ icon, ...text }) => (
  <View style={styles.alert}>
    <Icon name={icon} color="inkDanger" size={SIZE.smallIcon} />
    <AppText variant="small" color="inkDanger" style={layout.fill} {...text} />
  </View>
);

/** Where an older book, or the article's wording alone, would mislead. */
const ArticleAlerts = ({ amended, notice }) => {
  const t = useStrings(basisStrings);
  const dates = useDates();
  return (
    <>
      {amended && (
        <Alert icon="changes" testID="amended-recently">
          {t.amendedRecently(dates.ofIso(amended))}
        </Alert>
      )}
      {notice && (
        <Alert icon="warning" isTurkish testID="article-notice">
          {notice}
        </Alert>
      )}
    </>
  );
};

const styles = StyleSheet.create({ alert: { flexDirection: 'row', gap: SPACE.sm } });

export default ArticleAlerts;
