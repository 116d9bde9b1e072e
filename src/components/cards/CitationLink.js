import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import basisStrings from '../../locales/basis';
import TextLink from '../common/TextLink';

const CitationLink = ({ basis, ...props }) => {
  const { bank } = useApp();
  const t = useStrings(basisStrings);
  const more = basis.length > 1 ? ` +${basis.length - 1}` : '';
  return (
    <TextLink
      icon="basis"
      label={`${t.basis}: ${bank.cite(basis[0]) ?? t.doctrine}${more}`}
      testID="open-basis"
      {...props}
    />
  );
};

export default CitationLink;
