import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import EmptyState from '../common/EmptyState';
import Screen from '../frame/Screen';

/** A whole screen for a list that practice has yet to fill. */
const NothingYet = ({ title, ...state }) => {
  const navigation = useNavigation();
  const t = useStrings(commonStrings);
  return (
    <Screen title={title}>
      <EmptyState
        {...state}
        actionLabel={t.chooseSubject}
        onAction={() => navigation.popTo('Tabs', { screen: 'Subjects' })}
      />
    </Screen>
  );
};

export default NothingYet;
