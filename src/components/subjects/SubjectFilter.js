import { useLanguage, useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import ChipRow from '../common/ChipRow';

/** With `offersAll`, a null `value` stands for every subject. */
const SubjectFilter = ({ subjects, offersAll, ...choice }) => {
  const language = useLanguage();
  const t = useStrings(commonStrings);
  const options = [
    ...(offersAll ? [{ value: null, label: t.allSubjects }] : []),
    ...subjects.map(({ id, name }) => ({ value: id, label: name[language] })),
  ];
  return <ChipRow isBar label={t.subject} options={options} testID="subject-filter" {...choice} />;
};

export default SubjectFilter;
