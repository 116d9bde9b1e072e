import { Text } from 'react-native';
import { makeStyles } from '../../styles/makeStyles';
import { systemScaleLimit } from '../../styles/theme';

// Legal content is Turkish in either interface language, and a screen reader has to be told so.
const TURKISH = { lang: 'tr', accessibilityLanguage: 'tr' };

/** `variant` names a text style of the theme, and `color` one of its colours. */
const AppText = ({ variant = 'body', color = 'text', isTurkish, style, ...props }) => (
  <Text
    maxFontSizeMultiplier={systemScaleLimit(variant)}
    style={[useVariants()[variant], useColors()[color], style]}
    {...(isTurkish && TURKISH)}
    {...props}
  />
);

const useVariants = makeStyles(({ type }) => type);

const useColors = makeStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export default AppText;
