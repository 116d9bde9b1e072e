import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme';
import AppText from './AppText';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <AppText variant="heading" role="heading" aria-level={2}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: SPACE.md, marginTop: SPACE.xs } });

export default Section;
