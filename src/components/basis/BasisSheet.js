import { useStrings } from '../../contexts/AppearanceContext';
import basisStrings from '../../locales/basis';
import Sheet from '../common/Sheet';
import BasisEntry from './BasisEntry';

/** The parchment card with the provisions that an item rests on. `children` come before them. */
const BasisSheet = ({ basis, children, ...props }) => (
  <Sheet isParchment label={useStrings(basisStrings).basis} testID="basis-card" {...props}>
    {children}
    {basis.map((entry, index) => (
      <BasisEntry key={index} entry={entry} />
    ))}
  </Sheet>
);

export default BasisSheet;
