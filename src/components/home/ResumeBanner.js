import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { clockText } from '../../domain/days';
import { answeredOf } from '../../domain/session';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import homeStrings from '../../locales/home';
import ListRow from '../common/ListRow';
import Meter from '../common/Meter';
import Panel from '../common/Panel';

const ResumeBanner = ({ session, testID }) => {
  const navigation = useNavigation();
  const t = useStrings(homeStrings);
  const titleOf = useSessionTitle();
  const standing = answeredOf(session, useApp().bank.has);
  const timeLeft = session.durationSec ? ` · ${t.left(clockText(session.remainingSec))}` : '';

  return (
    <Panel isOutlined style={styles.banner}>
      <ListRow
        icon="play"
        title={`${t.resume}: ${titleOf(session)}`}
        detail={t.resumeDetail(standing) + timeLeft}
        onPress={() => navigation.navigate('Question', { mode: session.mode, sessionId: session.id })}
        testID={testID}
      >
        <Meter share={standing.answered / standing.total} />
      </ListRow>
    </Panel>
  );
};

const styles = StyleSheet.create({ banner: { padding: 0 } });

export default ResumeBanner;
