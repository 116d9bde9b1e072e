import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../contexts/AppearanceContext';
import basisStrings from '../../locales/basis';
import reportStrings from '../../locales/report';
import AfterPaint from '../common/AfterPaint';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import BasisEntry from './BasisEntry';

/** The parchment card with the provisions that an item rests on. `children` come before them. */
const BasisSheet = ({ item, children, ...props }) => {
  const navigation = useNavigation();
  const [deciding, ...supporting] = item.basis.map((entry, index) => (
    <BasisEntry key={index} itemId={item.id} entry={entry} />
  ));
  return (
    <Sheet isParchment label={useStrings(basisStrings).basis} testID="basis-card" {...props}>
      {children}
      {deciding}
      <AfterPaint>{supporting}</AfterPaint>
      <Button
        isInBar
        variant="parchment"
        icon="report"
        label={useStrings(reportStrings).title}
        onPress={() => navigation.navigate('Report', { itemId: item.id })}
        testID="report"
      />
    </Sheet>
  );
};

export default BasisSheet;
