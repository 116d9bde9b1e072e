import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import TextLink from './TextLink';

/** Leaves the app by `open()`, which a phone may refuse, as when it has no browser. */
const OutsideLink = ({ open, ...props }) => {
  const { showToast } = useApp().notices.getState();
  const t = useStrings(commonStrings);
  return (
    <TextLink
      role="link"
      icon="link"
      onPress={() => open().catch(() => showToast(t.cannotOpen))}
      {...props}
    />
  );
};

export default OutsideLink;
