import { useState } from 'react';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import Button from './Button';
import RowGroup from './RowGroup';

const LATER_PAGE = 20;

/** The first rows of a list that may be long, and a button for more. */
const PagedRows = ({ entries, firstPage, renderRow }) => {
  const t = useStrings(commonStrings);
  const [shown, setShown] = useState(firstPage);
  return (
    <RowGroup>
      {entries.slice(0, shown).map(renderRow)}
      {entries.length > shown && (
        <Button
          isInBar
          variant="quiet"
          label={`${t.showMore} (${entries.length - shown})`}
          onPress={() => setShown(shown + LATER_PAGE)}
          testID="show-more"
        />
      )}
    </RowGroup>
  );
};

export default PagedRows;
