import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useTheme } from '../../contexts/AppearanceContext';
import Panel from './Panel';

/** Rows on one surface, with a rule between them. */
const RowGroup = ({ children }) => {
  const { paper } = useTheme();
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold theme={paper} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({ group: { padding: 0, gap: 0, overflow: 'hidden' } });

export default RowGroup;
