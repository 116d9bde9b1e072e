import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { useDates } from '../../hooks/useDates';
import dataStrings from '../../locales/data';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';

const DataSection = () => {
  const { data, notices } = useApp();
  const { ask, showToast, setBusy } = notices.getState();
  const t = useStrings(dataStrings);
  const dates = useDates();

  const reportAs = (title) => (error) =>
    ask({ title, message: `${t.causes[error.reason] ?? t.otherCause} ${t.nothingChanged}`, actions: [] });

  // Nothing may be answered while the records are swapped: it would belong to neither the old nor the new.
  const swapRecords = (swap, doneMessage, failedTitle) => () => {
    setBusy(true);
    swap()
      .then(() => showToast(doneMessage), reportAs(failedTitle))
      .finally(() => setBusy(false));
  };

  const offerRestore = (backup) =>
    backup &&
    ask({
      title: t.restoreQuestion,
      message: t.restoreSummary(dates.ofTime(backup.createdAt), backup.counts),
      actions: [
        {
          label: t.restore,
          variant: 'danger',
          testID: 'confirm',
          onPress: swapRecords(() => data.restore(backup), t.restored, t.restoreFailed),
        },
      ],
    });

  const handleReset = () =>
    ask({
      title: t.resetQuestion,
      message: t.resetWarning,
      actions: [
        {
          label: t.reset,
          variant: 'danger',
          testID: 'confirm',
          onPress: swapRecords(data.reset, t.wasReset, t.resetFailed),
        },
      ],
    });

  return (
    <Section title={t.title}>
      <RowGroup>
        <ListRow
          icon="backup"
          title={t.backUp}
          detail={t.backUpDetail}
          onPress={() => data.backUp().catch(reportAs(t.backUpFailed))}
          testID="back-up"
        />
        <ListRow
          icon="restore"
          title={t.restore}
          detail={t.restoreDetail}
          onPress={() => data.pickBackup().then(offerRestore, reportAs(t.restoreFailed))}
          testID="restore"
        />
        <ListRow icon="delete" title={t.reset} titleColor="danger" onPress={handleReset} testID="reset" />
      </RowGroup>
    </Section>
  );
};

export default DataSection;
