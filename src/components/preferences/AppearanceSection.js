import { TEXT_SCALES, THEMES } from '../../constants/study';
import { useLanguage, useStrings } from '../../contexts/AppearanceContext';
import { useSetting } from '../../hooks/useSetting';
import commonStrings from '../../locales/common';
import preferenceStrings from '../../locales/preferences';
import AppText from '../common/AppText';
import ChipRow from '../common/ChipRow';
import Panel from '../common/Panel';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import Stepper from '../common/Stepper';
import SwitchRow from './SwitchRow';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];

const AppearanceSection = () => {
  const common = useStrings(commonStrings);
  const t = useStrings(preferenceStrings);
  const language = useLanguage();
  const [, setLanguage] = useSetting('language');
  const [theme, setTheme] = useSetting('theme');
  const [textScale, setTextScale] = useSetting('textScale');
  const [haptics, setHaptics] = useSetting('haptics');
  const size = TEXT_SCALES.indexOf(textScale);

  return (
    <Section title={t.appearance}>
      <Panel>
        <AppText variant="strong">{t.theme}</AppText>
        <ChipRow
          label={t.theme}
          options={THEMES.map((value) => ({ value, label: t.themes[value] }))}
          value={theme}
          onChange={setTheme}
          testID="theme"
        />
        <AppText variant="strong">{t.language}</AppText>
        <ChipRow
          label={t.language}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
          testID="language"
        />
        <AppText variant="caption" color="muted">
          {t.languageNote}
        </AppText>
      </Panel>
      <Panel>
        <Stepper
          label={t.textSize}
          shown={common.percent(textScale)}
          onStep={(direction) => setTextScale(TEXT_SCALES[size + direction])}
          isLowest={size === 0}
          isHighest={size === TEXT_SCALES.length - 1}
          testID="text-size"
        />
      </Panel>
      <RowGroup>
        <SwitchRow
          icon="haptics"
          title={t.haptics}
          isOn={haptics}
          onChange={setHaptics}
          testID="haptics-switch"
        />
      </RowGroup>
    </Section>
  );
};

export default AppearanceSection;
