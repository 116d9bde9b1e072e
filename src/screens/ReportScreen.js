import ReportForm from '../components/basis/ReportForm';
import Waiting from '../components/common/Waiting';
import Screen from '../components/frame/Screen';
import { useStrings } from '../contexts/AppearanceContext';
import { useBankItem } from '../hooks/useBankParts';
import reportStrings from '../locales/report';

const ReportScreen = ({ route }) => {
  const [item, loading] = useBankItem(route.params.itemId);
  return (
    <Screen title={useStrings(reportStrings).title}>
      {item ? <ReportForm item={item} /> : <Waiting {...loading} />}
    </Screen>
  );
};

export default ReportScreen;
