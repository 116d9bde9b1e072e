import { loadAsync } from 'expo-font';
import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import { FONTS } from '../../styles/theme';
import FullScreenMessage from './FullScreenMessage';

const FONT_FILES = {
  [FONTS.sans]: require('../../../assets/generated/Inter-Regular.ttf'),
  [FONTS.sansBold]: require('../../../assets/generated/Inter-SemiBold.ttf'),
  [FONTS.serif]: require('../../../assets/generated/Literata-Regular.ttf'),
  [FONTS.serifBold]: require('../../../assets/generated/Literata-SemiBold.ttf'),
};

// A browser redraws its text when a font arrives; a phone needs it first. Without it the system's font serves.
const loadFonts = () => {
  const loading = loadAsync(FONT_FILES).catch(() => {});
  return Platform.OS === 'web' ? null : loading;
};

/** Shows its children once the fonts and the candidate's records are in. */
const LaunchGate = ({ children }) => {
  const { services, data } = useApp();
  const t = useStrings(commonStrings);
  const [stage, setStage] = useState('launching');

  useLayoutEffect(() => {
    const records = services.lifecycle.claim(() => setStage('inAnotherTab')).then(data.launch);
    Promise.all([records, loadFonts()]).then(
      () => setStage('ready'),
      (error) =>
        setStage(() => {
          throw error;
        }),
    );
  }, [services, data]);

  if (stage === 'inAnotherTab') return <FullScreenMessage icon="info" message={t.inAnotherTab} />;
  return stage === 'ready' ? children : null;
};

export default LaunchGate;
