import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import EmptyState from '../common/EmptyState';

/** For when the app itself cannot be shown. */
const FullScreenMessage = (props) => {
  useEffect(() => {
    hideAsync();
  }, []);
  return (
    <ScrollView style={useStyles().screen} contentContainerStyle={layout.page}>
      <EmptyState {...props} />
    </ScrollView>
  );
};

const useStyles = makeStyles(({ colors }) => ({ screen: { backgroundColor: colors.background } }));

export default FullScreenMessage;
