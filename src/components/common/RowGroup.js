import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../styles/makeStyles';
import Panel from './Panel';

/** Rows on one surface, with a rule between them. */
const RowGroup = ({ children }) => {
  const styles = useStyles();
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  group: { padding: 0, gap: 0 },
  rule: { height: 1, backgroundColor: colors.divider },
}));

export default RowGroup;
