import { View } from 'react-native';
import { useStore } from 'zustand';
import { expo } from '../../../app.json';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import reportStrings from '../../locales/report';
import layout from '../../styles/layout';
import AppText from '../common/AppText';
import Button from '../common/Button';
import TextField from '../common/TextField';

const LONGEST_NOTE = 2000;

// The button comes straight after the field, so that it stays above an open keyboard.
const ReportForm = ({ item }) => {
  const { notices, scratch, services } = useApp();
  const { appName } = useStrings(commonStrings);
  const t = useStrings(reportStrings);
  const note = useStore(scratch, ({ reportDrafts }) => reportDrafts[item.id] ?? '');
  const { draftReport } = scratch.getState();
  const { showToast } = notices.getState();
  const { share, isClipboard } = services.sharing;

  const handleSend = () =>
    share([`${appName} ${expo.version}`, t.item(item), note.trim()].join('\n').trim()).then(
      () => isClipboard && showToast(t.copied),
      () => showToast(t.failed),
    );

  return (
    <>
      <View style={layout.tightStack}>
        <AppText variant="heading" role="heading" aria-level={2}>
          {t.note}
        </AppText>
        <AppText variant="small" color="muted" selectable>
          {t.item(item)}
        </AppText>
      </View>
      <TextField
        multiline
        label={t.note}
        placeholder={t.hint}
        maxLength={LONGEST_NOTE}
        value={note}
        onChangeText={(text) => draftReport(item.id, text)}
        testID="report-note"
      />
      <Button
        icon={isClipboard ? 'copy' : 'share'}
        label={isClipboard ? t.copy : t.share}
        onPress={handleSend}
        testID="send-report"
      />
      <AppText variant="small" color="muted">
        {t.whatIsSent}
      </AppText>
    </>
  );
};

export default ReportForm;
